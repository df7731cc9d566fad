import { fireEvent, screen } from '@testing-library/react-native';

import { purchases } from '@/services/purchases';
import { renderWithAccount } from '@/testing/renderWithAccount';
import { signInTestAccount } from '@/testing/testAccount';

import { PurchaseScreen } from './PurchaseScreen';

jest.mock('expo-router', () => ({}));

function buildCompletedResult(active) {
  return { status: 'completed', entitlement: { id: 'supporter', active } };
}

async function pressStoreButton(name, storeOverrides) {
  const { services } = await signInTestAccount({ purchases: { ...purchases, ...storeOverrides } });
  renderWithAccount(<PurchaseScreen />, services);
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

describe('PurchaseScreen', () => {
  it.each([
    ['Buy Supporter', 'purchase'],
    ['Restore purchase', 'restore'],
  ])('unlocks the colour picker after %s', async (buttonName, method) => {
    await pressStoreButton(buttonName, { [method]: async () => buildCompletedResult(true) });

    expect(await screen.findByRole('button', { name: 'Pick your colour' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
  });

  it.each([
    ['is cancelled', async () => ({ status: 'cancelled' }), /Purchase cancelled/],
    ['fails', async () => ({ status: 'failed' }), /didn't go through/],
    ['throws', () => Promise.reject(new Error('Store error')), /didn't go through/],
    ['has no store, as in a release', purchases.purchase, /The store isn't available/],
  ])('unlocks nothing when the purchase %s', async (_condition, purchase, expectedMessage) => {
    await pressStoreButton('Buy Supporter', { purchase });

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('Become a supporter')).toBeOnTheScreen();
  });

  it('says so when there is nothing to restore', async () => {
    await pressStoreButton('Restore purchase', {
      restore: async () => buildCompletedResult(false),
    });

    expect(await screen.findByText("There's no purchase to restore.")).toBeOnTheScreen();
  });
});
