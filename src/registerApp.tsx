import './theme/tailwind.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { startConnectivityMonitor } from '@/api/connectivity';
import { ServicesContext } from '@/services/DeviceServices';
import type { DeviceServices } from '@/services/DeviceServices';
import { loadDeviceStorage } from '@/storage/deviceStorage';
import { loadFonts } from '@/theme/fonts';

import { useIsSettled } from './hooks/useIsSettled';

export function registerApp(services: DeviceServices): void {
  void SplashScreen.preventAutoHideAsync();
  startConnectivityMonitor(services.backend.baseUrl);
  const startupTasks = [loadDeviceStorage(), loadFonts()];

  function App(): ReactNode {
    if (!useIsSettled(startupTasks)) return null;

    return (
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('../app')} />
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
