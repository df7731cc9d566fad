import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { CatchUpPerson } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { CountBadge } from '@/components/CountBadge';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { formatQuantity } from '@/utils/formatCount';
import { getFirstName } from '@/utils/getFirstName';

import { openCatchUpPosts } from './openCatchUpPosts';

const MAX_PERSON_COUNT = 15;

function PersonButton({ actor, postCount }: CatchUpPerson): ReactNode {
  return (
    <Pressable
      aria-label={`${actor.displayName}, ${formatQuantity(postCount, 'post')}`}
      onPress={() => openCatchUpPosts({ actorDid: actor.did })}
      className="max-w-28 items-center gap-1 pt-1"
    >
      <View>
        <Avatar uri={actor.avatarUrl} size={54} />
        <CountBadge count={postCount} className="absolute -right-1.5 -top-1" />
      </View>
      <Text variant="caption" weight="medium" tone="muted" numberOfLines={1}>
        {getFirstName(actor.displayName)}
      </Text>
    </Pressable>
  );
}

export function PersonCarousel({ people }: { people: CatchUpPerson[] }): ReactNode {
  return (
    <View className="pb-2">
      <View className="flex-row items-center justify-between px-4 pt-1">
        <Text role="heading" variant="heading">
          By person
        </Text>
        <Button
          variant="link"
          size="inline"
          label="See all"
          aria-label="See all people"
          onPress={() => router.push('/catch-up/people')}
        />
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} scrollsToTop={false}>
        <View className="flex-row gap-3 px-4">
          {people.slice(0, MAX_PERSON_COUNT).map((person) => (
            <PersonButton key={person.actor.did} {...person} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
