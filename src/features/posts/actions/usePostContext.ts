import { useAccountScope } from '@/auth/AccountScope';
import type { AccountScope } from '@/auth/AccountScope';
import { useServices } from '@/services/DeviceServices';
import type { DeviceServices } from '@/services/DeviceServices';

/** What the actions of a post need. They are plain functions, so a row mounts no observer. */
export interface PostContext {
  scope: AccountScope;
  services: DeviceServices;
}

export function usePostContext(): PostContext {
  return { scope: useAccountScope(), services: useServices() };
}
