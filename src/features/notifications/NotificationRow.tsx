import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinPhrases } from '@/features/posts/accessibility/describePost';
import { FollowButton } from '@/features/posts/people/FollowButton';
import { PostCard } from '@/features/posts/PostCard';
import { useServerTime } from '@/hooks/useServerTime';
import { formatAge } from '@/utils/formatTime';

import { ActivityCard } from './ActivityCard';
import { getFullPost } from './groupNotifications';
import type { NotificationGroup } from './groupNotifications';
import { NotificationHeadline } from './NotificationHeadline';
import { ReasonAvatar } from './ReasonAvatar';
import { REASON_STYLES } from './reasonStyles';

export function NotificationRow({ group }: { group: NotificationGroup }): ReactNode {
  const { newest, isUnread } = group;
  const { action, offersFollow } = REASON_STYLES[newest.reason];
  const age = formatAge(newest.indexedAt, useServerTime());
  const fullPost = getFullPost(group);

  return (
    <View className={`border-b border-border pt-1 ${isUnread ? 'bg-accentTint' : 'bg-background'}`}>
      {fullPost ? (
        <PostCard
          post={fullPost}
          variant="notification"
          avatar={<ReasonAvatar group={group} />}
          byline={
            <View className="shrink py-2.5">
              <NotificationHeadline group={group} age={age} />
            </View>
          }
          contextLabel={joinPhrases([isUnread && 'Unread', action])}
        />
      ) : (
        <ActivityCard group={group} age={age} />
      )}
      {offersFollow && (
        <View className="-mt-3 mb-3.5 ml-[70px] self-start">
          <FollowButton actor={newest.author} />
        </View>
      )}
    </View>
  );
}
