import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccountScope } from '@/auth/AccountScope';
import type { AccountScope } from '@/auth/AccountScope';
import { AvatarStack } from '@/components/AvatarStack';
import { Pressable } from '@/components/Pressable';
import { buildCustomActionProps } from '@/features/posts/accessibility/buildCustomActions';
import type { CustomActions } from '@/features/posts/accessibility/buildCustomActions';
import { expandAge, joinPhrases } from '@/features/posts/accessibility/describePost';
import { openProfile } from '@/features/posts/actions/openProfile';
import { openThread } from '@/features/posts/actions/openThread';
import { openPostActivity } from '@/features/posts/actions/postActivity';
import { IndentedLayout } from '@/features/posts/IndentedLayout';
import { getFeedRoute } from '@/navigation/routes';

import { describeAction, getExcerpt } from './describeGroup';
import type { NotificationGroup } from './groupNotifications';
import { NotificationHeadline } from './NotificationHeadline';
import { PostExcerpt } from './PostExcerpt';
import { ReasonAvatar } from './ReasonAvatar';
import { REASON_STYLES } from './reasonStyles';

const MAX_STACKED_AVATARS = 6;

interface ActivityCardProps {
  group: NotificationGroup;
  age: string;
}

function openSubject(scope: AccountScope, { newest, post }: NotificationGroup): void {
  if (post) openThread(scope, post);
  else if (newest.reason === 'like' && newest.subjectUri) {
    router.push(getFeedRoute(newest.subjectUri));
  } else openProfile(newest.author.did);
}

/** A notification that is not a post of its own, such as likes or a follow. One screen reader stop. */
export function ActivityCard({ group, age }: ActivityCardProps): ReactNode {
  const scope = useAccountScope();
  const { newest, authorsByDid, post } = group;
  const stackedAuthors = [...authorsByDid.values()].slice(1, 1 + MAX_STACKED_AVATARS);
  const { activityList } = REASON_STYLES[newest.reason];

  const listActionName = `See all ${activityList}`;
  const actions: CustomActions = {
    'Open profile': () => openProfile(newest.author.did),
    ...(post &&
      activityList && { [listActionName]: () => openPostActivity(post.uri, activityList) }),
  };
  const label = joinPhrases([
    group.isUnread && 'Unread',
    `${newest.author.displayName} ${describeAction(group)}`,
    post && getExcerpt(post),
    expandAge(age),
  ]);

  return (
    <Pressable
      role="article"
      aria-label={label}
      {...buildCustomActionProps(actions)}
      onAccessibilityTap={() => openSubject(scope, group)}
      onPress={() => openSubject(scope, group)}
    >
      <View
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        className="px-4 pb-3.5 pt-2.5"
      >
        <IndentedLayout
          author={newest.author}
          avatar={<ReasonAvatar group={group} />}
          hasConnector={false}
        >
          <View className="pb-0.5">
            <NotificationHeadline group={group} age={age} />
          </View>
          {post && stackedAuthors.length > 0 && (
            <Pressable
              aria-label={listActionName}
              onPress={actions[listActionName]}
              className="-my-0.5 min-h-11 min-w-11 justify-center self-start"
            >
              <AvatarStack actors={stackedAuthors} />
            </Pressable>
          )}
          {post && <PostExcerpt post={post} />}
        </IndentedLayout>
      </View>
    </Pressable>
  );
}
