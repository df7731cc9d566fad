import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChatGroup, Conversation } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/EmptyState';
import { MenuRow } from '@/components/MenuRow';
import { PagedList } from '@/components/PagedList';
import { SectionLabel } from '@/components/SectionLabel';
import { ActorListSkeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';

import { getGroupRoute } from '../chatRoutes';
import { ChatScreenFrame } from '../ChatScreenFrame';
import { ConversationAvatar } from '../ConversationAvatar';
import { ConversationFallbackScreen } from '../ConversationFallbackScreen';
import { useConversation } from '../useConversation';
import { InviteLinkSection } from './InviteLinkSection';
import { MemberRow } from './MemberRow';
import { useMembers } from './useMembers';

interface GroupSummaryProps {
  conversation: Conversation;
  group: ChatGroup;
}

function GroupSummary({ conversation, group }: GroupSummaryProps): ReactNode {
  const { id, name, restriction } = conversation;

  return (
    <View>
      <View className="items-center gap-3 px-6 pb-3 pt-5">
        <ConversationAvatar conversation={conversation} size={84} />
        <Text role="heading" variant="title" className="text-center">
          {name}
        </Text>
      </View>
      {group.isOwner && !restriction && (
        <>
          <MenuRow
            icon="pencil-outline"
            label="Rename group"
            onPress={() => router.push(getGroupRoute('rename-group', id))}
          />
          <MenuRow
            icon="person-add-outline"
            label="Add members"
            onPress={() => router.push(getGroupRoute('add-members', id))}
          />
        </>
      )}
      {!restriction && <InviteLinkSection convoId={id} group={group} />}
      <SectionLabel title="Members" value={`${group.memberCount} of ${group.memberLimit}`} />
    </View>
  );
}

export function GroupScreen({ convoId }: { convoId: string }): ReactNode {
  const state = useConversation(convoId);
  const { conversation } = state;
  const group = conversation?.group;
  const { query, members } = useMembers(convoId, group?.memberCount);
  if (!conversation || !group) return <ConversationFallbackScreen state={state} />;

  return (
    <ChatScreenFrame header={<StackHeader title="Group details" />}>
      <PagedList
        query={query}
        items={members}
        keyExtractor={({ did }) => did}
        renderItem={(member) => (
          <MemberRow convoId={convoId} member={member} isViewerOwner={group.isOwner} />
        )}
        ListHeaderComponent={<GroupSummary conversation={conversation} group={group} />}
        skeleton={<ActorListSkeleton />}
        emptyState={
          <EmptyState
            icon="people-outline"
            title="No members"
            message="Everyone has left this group."
          />
        }
        endMessage=""
      />
    </ChatScreenFrame>
  );
}
