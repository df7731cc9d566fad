import type { LegendListRef } from '@legendapp/list/react-native';
import { useScrollToTop } from 'expo-router';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Profile, ProfileTab } from '@/api/generated/types.gen';
import { flattenPages } from '@/api/paging';
import { FeedItemRow } from '@/features/posts/FeedItemRow';
import { PagedPostList } from '@/features/posts/PagedPostList';
import { PostListSkeleton } from '@/features/posts/PostListSkeleton';
import { useDeletedPostUris } from '@/features/posts/state/deletedPosts';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { EmptyTab } from './EmptyTab';
import { MediaGridSkeleton, MediaRow } from './MediaRow';
import { buildProfileRows, getRowPost } from './profileRows';
import type { ProfileRow } from './profileRows';
import { ProfileTabs } from './ProfileTabs';
import { useCollapsingHeader } from './useCollapsingHeader';
import { useTabSwipe } from './useTabSwipe';
import { ProfileHeader } from '../header/ProfileHeader';
import { ProfileFrame } from '../ProfileFrame';
import { useProfileFeedQuery } from '../useProfileQueries';

/** Keeps the height of `children` while they show in the top bar instead. */
function TabsSlot({ isEmpty, children }: { isEmpty: boolean; children: ReactNode }): ReactNode {
  const [height, setHeight] = useState(0);

  if (isEmpty) return <View key="spacer" style={{ height }} />;
  return <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>{children}</View>;
}

interface ProfileFeedProps {
  profile: Profile;
  onRefresh: () => unknown;
}

/** One list holds the header and the selected tab, so that they scroll together natively. */
export function ProfileFeed({ profile, onRefresh }: ProfileFeedProps): ReactNode {
  const listRef = useRef<LegendListRef>(null);
  const [tab, setTab] = useState<ProfileTab>('posts');
  const query = useProfileFeedQuery(profile.did, tab);
  const deletedUris = useDeletedPostUris();
  const header = useCollapsingHeader(listRef);

  function selectTab(nextTab: ProfileTab): void {
    header.prepareTabChange();
    setTab(nextTab);
  }

  const { gesture, contentStyle } = useTabSwipe(tab, selectTab);
  const refreshProps = usePullToRefresh(() => {
    onRefresh();
    return query.refetch();
  });
  useScrollToTop(listRef);

  const items = flattenPages(query.data?.pages, ({ post }) => post.uri).filter(
    ({ post }) => !deletedUris.has(post.uri),
  );
  const tabs = <ProfileTabs value={tab} onChange={selectTab} />;

  return (
    <ProfileFrame
      profile={profile}
      isBannerHidden={header.isBannerHidden}
      pinnedTabs={header.areTabsPinned && tabs}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View testID="profile-list" collapsable={false} className="flex-1">
          <PagedPostList
            ref={listRef}
            query={query}
            items={buildProfileRows(items, tab)}
            getPost={getRowPost}
            keyExtractor={(row: ProfileRow) => row.key}
            renderItem={(row) => (
              <Animated.View style={contentStyle}>
                {row.type === 'item' ? (
                  <FeedItemRow item={row.item} />
                ) : (
                  <MediaRow posts={row.posts} />
                )}
              </Animated.View>
            )}
            ListHeaderComponent={
              <>
                <View onLayout={header.onHeaderLayout}>
                  <ProfileHeader profile={profile} />
                </View>
                <TabsSlot isEmpty={header.areTabsPinned}>{tabs}</TabsSlot>
              </>
            }
            skeleton={tab === 'media' ? <MediaGridSkeleton /> : <PostListSkeleton />}
            emptyState={<EmptyTab did={profile.did} tab={tab} />}
            {...header.listProps}
            {...refreshProps}
          />
        </View>
      </GestureDetector>
    </ProfileFrame>
  );
}
