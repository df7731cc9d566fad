import Constants from 'expo-constants';
import { Platform } from 'react-native';

const BACKEND_PORT = 4000;

function buildApiUrl(hostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${BACKEND_PORT}`;
}

/** Finds the backend on the machine that serves the bundle. */
export function getDevApiUrl(): string {
  if (Platform.OS === 'web') {
    // End-to-end suites set this item to run one build against backends on other ports.
    return localStorage.getItem('apiUrl') ?? buildApiUrl(location.hostname);
  }
  return buildApiUrl(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname);
}
