import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { ReactNode } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import { getLinkTargetQueryOptions } from '@/api/links';
import { useAccountScope } from '@/auth/AccountScope';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { PostListSkeleton } from '@/features/posts/PostListSkeleton';
import { formatWebUrl } from '@/navigation/formatLink';
import { getLinkRoute } from '@/navigation/getLinkRoute';
import { navigateBack } from '@/navigation/navigateBack';
import { openInBrowser } from '@/navigation/openLink';
import type { BlueskyLink } from '@/navigation/parseLink';

function LinkTarget({ link }: { link: BlueskyLink }): ReactNode {
  const { api } = useAccountScope();
  const query = useQuery(getLinkTargetQueryOptions(api, link));
  const target = query.data;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || !target || target.type === 'starterPack') return;
    // Replacing this screen with a modal route would replace the tabs.
    navigateBack();
    router.push(getLinkRoute(target));
  }, [isFocused, target]);

  if (target?.type === 'starterPack') {
    return (
      <EmptyState
        icon="people-outline"
        title="This is a starter pack"
        message="See its people and feeds on Bluesky's website."
        action={{
          label: 'Open on the web',
          onPress: () => void openInBrowser(formatWebUrl(target)),
        }}
      />
    );
  }
  if (hasErrorCode(query.error, 'NOT_FOUND')) {
    return (
      <EmptyState
        icon="unlink-outline"
        title="This link leads nowhere"
        message="It may be mistyped, or no longer in use."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    );
  }
  return <QueryFallback query={query} skeleton={<PostListSkeleton />} />;
}

/** Follows a short link to its screen, or offers a starter pack on the web. */
export function LinkScreen({ link }: { link: BlueskyLink }): ReactNode {
  return (
    <Screen header={<StackHeader title="Link" />}>
      <LinkTarget link={link} />
    </Screen>
  );
}
