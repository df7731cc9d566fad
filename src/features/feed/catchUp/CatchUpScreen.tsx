import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

import { DigestGate } from './DigestGate';
import { DigestList } from './DigestList';
import { MarkAsReadBar } from './MarkAsReadBar';

export function CatchUpScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Catch up" />} edges={['top', 'bottom']}>
      <DigestGate>
        {({ catchUpId, digest }) => (
          <>
            <DigestList catchUpId={catchUpId} digest={digest} />
            <MarkAsReadBar canUndo={!digest.isTruncated} />
          </>
        )}
      </DigestGate>
    </Screen>
  );
}
