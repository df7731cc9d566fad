import { expect } from '@playwright/test';

import { captureScreen } from './capture';
import { openServedPage, test } from '../support/extension';

test('extension popup', async ({ context, openPopup }) => {
  const page = await openServedPage(context, 'https://bsky.app/profile/mira.example.com', '');
  const popup = await openPopup(page);
  await popup.setViewportSize({ width: 340, height: 300 });
  await expect(popup.getByRole('button', { name: 'Open this page in Dogear' })).toBeVisible();
  await captureScreen(popup, 'extension-on');

  await popup.getByRole('switch').uncheck();
  await captureScreen(popup, 'extension-off');
});
