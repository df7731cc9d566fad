import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { getAccounts } from '@/auth/accounts';
import { AccountProvider } from '@/auth/AccountScope';
import { ActionSheetHost } from '@/components/ActionSheetHost';
import { DialogHost } from '@/components/DialogHost';
import { ToastHost } from '@/components/ToastHost';
import { ServicesContext } from '@/services/DeviceServices';
import type { DeviceServices } from '@/services/DeviceServices';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** The app's providers around the account from `signInTestAccount`. Also fits `renderHook`. */
export function createAccountWrapper(services: DeviceServices) {
  const [account] = getAccounts();

  return function AccountWrapper({ children }: PropsWithChildren) {
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <ThemeProvider>
            <AccountProvider account={account}>{children}</AccountProvider>
            <ActionSheetHost />
            <DialogHost />
            <ToastHost />
          </ThemeProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  };
}

export function renderWithAccount(element: ReactElement, services: DeviceServices) {
  return render(element, { wrapper: createAccountWrapper(services) });
}
