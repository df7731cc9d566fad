import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useServices } from '@/services/DeviceServices';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** Replaces the whole app after a render error, so it has its own `ThemeProvider`. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeProvider>
      <Screen>
        <EmptyState
          icon="bandage-outline"
          title="Something went wrong"
          message="Your reading position and drafts are safe."
          action={{ label: 'Try again', onPress: retry }}
        />
      </Screen>
    </ThemeProvider>
  );
}
