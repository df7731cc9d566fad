import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccountScope } from '@/auth/AccountScope';
import { showToast } from '@/components/toast';
import { useServices } from '@/services/DeviceServices';
import type { StoreResult } from '@/services/purchases';

import { ENTITLEMENT_QUERY_KEY } from './useEntitlement';

type PurchaseAction = 'purchase' | 'restore';

interface PurchaseRequest {
  sendRequest: (action: PurchaseAction) => void;
  pendingAction?: PurchaseAction;
  errorMessage?: string;
}

const MESSAGES = {
  purchase: {
    granted: 'Thank you! Custom colours are unlocked.',
    cancelled: 'Purchase cancelled.',
    notGranted: "The store hasn't confirmed your purchase yet. Try Restore later.",
    failed: "The purchase didn't go through. Please try again.",
    unavailable: "The store isn't available, so nothing was charged.",
  },
  restore: {
    granted: 'Your purchase has been restored.',
    cancelled: 'Restore cancelled.',
    notGranted: "There's no purchase to restore.",
    failed: "Couldn't restore your purchase. Please try again.",
    unavailable: "The store isn't available, so nothing could be restored.",
  },
};

function getOutcome(result: StoreResult): keyof (typeof MESSAGES)[PurchaseAction] {
  if (result.status !== 'completed') return result.status;
  return result.entitlement.active ? 'granted' : 'notGranted';
}

export function usePurchaseRequest(): PurchaseRequest {
  const { purchases } = useServices();
  const { queryClient } = useAccountScope();
  const [errorMessage, setErrorMessage] = useState<string>();

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (action: PurchaseAction) =>
      action === 'purchase' ? purchases.purchase('supporter') : purchases.restore(),
    onMutate: () => setErrorMessage(undefined),
    onSuccess: (result, action) => {
      if (result.status === 'completed') {
        queryClient.setQueryData(ENTITLEMENT_QUERY_KEY, result.entitlement);
      }
      const outcome = getOutcome(result);
      const message = MESSAGES[action][outcome];
      if (outcome === 'granted') showToast({ message });
      else if (outcome === 'cancelled') showToast({ icon: 'close-circle-outline', message });
      else setErrorMessage(message);
    },
    onError: (_error, action) => setErrorMessage(MESSAGES[action].failed),
  });

  return { sendRequest: mutate, pendingAction: isPending ? variables : undefined, errorMessage };
}
