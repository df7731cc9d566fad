import { Platform } from 'react-native';

import type { DeviceServices } from '@/services/DeviceServices';
import { secureStorage } from '@/services/secureStorage';

import { browserSecureStorage } from './browserSecureStorage';
import { getDevApiUrl } from './getDevApiUrl';

export function createDevServices(): DeviceServices {
  const isBrowser = Platform.OS === 'web';

  return {
    backend: { baseUrl: getDevApiUrl(), fetch },
    secureStorage: isBrowser ? browserSecureStorage : secureStorage,
  };
}
