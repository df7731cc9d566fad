import { captureScreen, signInForCapture } from './capture';
import { maya } from '../support/app';
import { pressButton } from '../support/settings';
import { expect, test } from '../support/test';

test('settings', async ({ page }) => {
  await signInForCapture(page, maya, { cloudSync: false });
  await page.goto('/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await captureScreen(page, 'settings');

  for (const name of ['Appearance', 'Timeline', 'Translation', 'About']) {
    await pressButton(page, name);
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await captureScreen(page, `settings-${name.toLowerCase()}`);
    await pressButton(page, 'Back');
  }

  await pressButton(page, 'Delete my data from the Dogear server');
  await captureScreen(page, 'settings-delete-data');
  await pressButton(page, 'Delete my data from the Dogear server');
  await captureScreen(page, 'settings-delete-data-dialog');
});

test('purchase', async ({ page }) => {
  await signInForCapture(page, maya, { cloudSync: false });
  await page.goto('/settings/purchase');
  await expect(page.getByText('Become a supporter')).toBeVisible();
  await captureScreen(page, 'purchase');

  await pressButton(page, 'Buy Supporter');
  await pressButton(page, 'Be unavailable');
  await expect(page.getByText("The store isn't available")).toBeVisible();
  await captureScreen(page, 'purchase-unavailable');

  await pressButton(page, 'Buy Supporter');
  await pressButton(page, 'Grant Supporter');
  await expect(page.getByText("You're a supporter")).toBeVisible();
  await captureScreen(page, 'purchase-supporter');

  await pressButton(page, 'Pick your colour');
  await expect(page.getByLabel('Colour code')).toBeVisible();
  await captureScreen(page, 'purchase-colour-picker');
});
