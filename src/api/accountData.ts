import { z } from 'zod';

import type { ApiClient } from './client';

export function deleteAccountData(api: ApiClient): Promise<void> {
  return api.request({ method: 'DELETE', path: '/account-data', schema: z.void() });
}
