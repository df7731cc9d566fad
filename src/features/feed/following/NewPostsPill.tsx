import { useMutation } from '@tanstack/react-query';
import { use } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { useAccountScope } from '@/auth/AccountScope';
import { Button } from '@/components/Button';
import { showErrorToast } from '@/components/toast';
import { ActivePageContext } from '@/features/posts/embeds/videoVisibility';
import { useTabReselect } from '@/hooks/useTabReselect';
import { FLOATING_SHADOW } from '@/theme/shadows';
import { formatQuantity } from '@/utils/formatCount';

import { jumpToTop } from './timelineJumps';
import { countItemsAbove } from './timelineRows';
import type { TimelineRow } from './timelineRows';
import { useTimelineState } from './timelineStore';

/** A fling passes a post in almost every frame, which is faster than anyone reads the count. */
const COUNT_UPDATE_INTERVAL_MS = 200;

interface NewPostsPillProps {
  rows: TimelineRow[];
  /** The count of posts above the loaded rows. */
  newerItemCount: number;
  onBeforeJump: () => void;
}

/** Pressing the Home tab again is the same as pressing the pill. */
export function NewPostsPill({ rows, newerItemCount, onBeforeJump }: NewPostsPillProps): ReactNode {
  const scope = useAccountScope();
  const jump = useMutation({
    mutationFn: () => jumpToTop(scope),
    onMutate: onBeforeJump,
    onError: showErrorToast,
  });
  const loadedItemCount = useTimelineState(({ viewport }) => countItemsAbove(rows, viewport));
  const [postCount] = useDebounce(loadedItemCount + newerItemCount, COUNT_UPDATE_INTERVAL_MS, {
    leading: true,
    maxWait: COUNT_UPDATE_INTERVAL_MS,
  });

  const isPageActive = use(ActivePageContext);
  useTabReselect(() => {
    if (isPageActive && postCount > 0 && !jump.isPending) jump.mutate();
  });

  if (postCount === 0) return null;

  return (
    <View
      className="absolute top-2 self-center rounded-full"
      style={{ boxShadow: FLOATING_SHADOW }}
    >
      <Button
        size="small"
        icon="arrow-up"
        label={formatQuantity(postCount, 'new post')}
        isLoading={jump.isPending}
        onPress={() => jump.mutate()}
      />
    </View>
  );
}
