import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services/DeviceServices';
import type { Entitlement } from '@/services/purchases';

export const ENTITLEMENT_QUERY_KEY = ['entitlement'];

export function useEntitlement(): UseQueryResult<Entitlement> {
  const { purchases } = useServices();

  return useQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    queryFn: () => purchases.getEntitlement(),
    networkMode: 'always',
    // The purchase belongs to the device's store account, so another account may have made it.
    staleTime: 0,
  });
}
