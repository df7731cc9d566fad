import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionCard } from '@/components/ActionCard';
import { Button } from '@/components/Button';
import { InfoRow } from '@/components/InfoRow';
import { InlineError } from '@/components/InlineError';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionLabel } from '@/components/SectionLabel';

import { useEntitlement } from './useEntitlement';
import { usePurchaseRequest } from './usePurchaseRequest';

const OFFER_CONTENT = {
  icon: 'heart-outline',
  title: 'Become a supporter',
  message: 'Help keep Dogear going, and make it any colour you like.',
} as const;

const SUPPORTER_CONTENT = {
  icon: 'heart',
  title: "You're a supporter",
  message: 'Thank you for keeping Dogear going.',
} as const;

export function PurchaseScreen(): ReactNode {
  const entitlement = useEntitlement();
  const { sendRequest, pendingAction, errorMessage } = usePurchaseRequest();
  const isSupporter = entitlement.data?.active === true;

  return (
    <ScrollScreen title="Purchase">
      <ActionCard {...(isSupporter ? SUPPORTER_CONTENT : OFFER_CONTENT)}>
        {errorMessage ? <InlineError message={errorMessage} /> : null}
        {isSupporter ? (
          <Button
            label="Pick your colour"
            size="large"
            onPress={() => router.push('/settings/accent')}
          />
        ) : (
          <Button
            label="Buy Supporter"
            size="large"
            isLoading={entitlement.isPending || pendingAction === 'purchase'}
            disabled={pendingAction === 'restore'}
            onPress={() => sendRequest('purchase')}
          />
        )}
        <Button
          label="Restore purchase"
          variant="link"
          isLoading={pendingAction === 'restore'}
          disabled={pendingAction === 'purchase'}
          onPress={() => sendRequest('restore')}
        />
      </ActionCard>
      <SectionLabel title="What you get" />
      <InfoRow
        icon="color-palette-outline"
        label="Any accent colour"
        description="Go beyond the 6 presets. Text stays readable whichever you pick."
      />
      <InfoRow
        icon="people-outline"
        label="For all your accounts"
        description="Give each one a colour of its own."
      />
      <InfoRow
        icon="gift-outline"
        label="Everything else is free"
        description="No other feature depends on this purchase."
      />
    </ScrollScreen>
  );
}
