import { createContext, use } from 'react';

import type { BackendConnection } from '@/api/transport';

import type { SecureStorage } from './secureStorage';

/** Everything that an entry point hands to the app. */
export interface DeviceServices {
  backend: BackendConnection;
  secureStorage: SecureStorage;
}

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
