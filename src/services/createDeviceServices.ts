import { getApiUrl } from '@/config/environment';

import type { DeviceServices } from './DeviceServices';
import { secureStorage } from './secureStorage';

export function createDeviceServices(): DeviceServices {
  return {
    backend: { baseUrl: getApiUrl(), fetch },
    secureStorage,
  };
}
