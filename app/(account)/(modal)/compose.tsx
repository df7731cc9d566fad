import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ComposerScreen } from '@/features/composer/ComposerScreen';

export default function ComposeRoute(): ReactNode {
  const params =
    useLocalSearchParams<Partial<Record<'draftId' | 'replyToUri' | 'quoteUri' | 'text', string>>>();
  // A link can change the params of an open Composer, which then saves its work as it unmounts.
  return <ComposerScreen key={JSON.stringify(params)} {...params} />;
}
