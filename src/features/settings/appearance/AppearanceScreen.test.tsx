import { fireEvent, screen } from '@testing-library/react-native';

import { getSettingsStore, updateSettings } from '@/storage/settings';
import { renderWithAccount } from '@/testing/renderWithAccount';
import { signInTestAccount, TEST_ACCOUNT } from '@/testing/testAccount';

import { AppearanceScreen } from './AppearanceScreen';

jest.mock('expo-router', () => ({}));

async function renderAppearanceScreen(settings = {}) {
  const purchases = { getEntitlement: async () => ({ id: 'supporter', active: true }) };
  const { services } = await signInTestAccount({ purchases });
  updateSettings(TEST_ACCOUNT.did, settings);
  renderWithAccount(<AppearanceScreen />, services);
  await screen.findByText('Pick yours');
}

describe('AppearanceScreen', () => {
  it.each([
    ['Dark', { themeMode: 'dark' }],
    ['Black', { darkStyle: 'black' }],
    ['Mint', { accentHex: '#4CC99A' }],
  ])('stores %s and marks it as checked', async (name, expectedSettings) => {
    await renderAppearanceScreen();

    fireEvent.press(screen.getByRole('radio', { name }));

    expect(screen.getByRole('radio', { name })).toBeChecked();
    expect(getSettingsStore(TEST_ACCOUNT.did).getState()).toMatchObject(expectedSettings);
  });

  it.each([
    ['Smaller text', 0.85, '80%'],
    ['Larger text', 1.45, '150%'],
  ])('steps to the limit with the %s button', async (name, textScale, expectedText) => {
    await renderAppearanceScreen({ textScale });

    fireEvent.press(screen.getByRole('button', { name }));

    expect(screen.getByLabelText('Text size')).toHaveAccessibilityValue({ text: expectedText });
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});
