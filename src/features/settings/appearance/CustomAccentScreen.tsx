import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { FormScrollView } from '@/components/FormScrollView';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

import { AccentPicker } from './AccentPicker';
import { PreviewPost } from './PreviewPost';
import { useEntitlement } from '../purchase/useEntitlement';

export function CustomAccentScreen(): ReactNode {
  const { data: entitlement, isPending } = useEntitlement();
  if (!isPending && !entitlement?.active) return <Redirect href="/settings/purchase" />;

  return (
    <Screen header={<StackHeader title="Custom colour" />} edges={['top', 'bottom']}>
      <FormScrollView>
        <PreviewPost />
        {!isPending && <AccentPicker />}
      </FormScrollView>
    </Screen>
  );
}
