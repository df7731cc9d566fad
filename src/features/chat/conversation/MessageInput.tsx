import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccountScope } from '@/auth/AccountScope';
import { IconButton } from '@/components/IconButton';
import { InlineError } from '@/components/InlineError';
import { TextInput } from '@/components/TextInput';
import { updateChatDraft } from '@/storage/chatDrafts';
import { buildLimitedTextSchema } from '@/utils/limitedText';

import { sendMessage } from '../live/outbox';
import { useChatDraft } from '../useChatDraft';
import { AttachedPost } from './AttachedPost';

const MAX_MESSAGE_GRAPHEMES = 1000;

const messageTextSchema = buildLimitedTextSchema(MAX_MESSAGE_GRAPHEMES);

export function MessageInput({ convoId }: { convoId: string }): ReactNode {
  const scope = useAccountScope();
  const draft = useChatDraft(convoId);
  const postUri = draft?.postUri;
  const text = draft?.text.trim() ?? '';
  const lengthError = messageTextSchema.safeParse(text).error?.issues[0]?.message;
  const isEmpty = text === '' && !postUri;

  function handleSend(): void {
    sendMessage(scope, { convoId, text, postUri });
    updateChatDraft(scope.did, convoId, { text: '', postUri: undefined });
  }

  return (
    <View className="gap-2 border-t border-border px-3 py-2.5">
      {postUri && (
        <View className="flex-row items-center gap-1.5">
          <View className="flex-1">
            <AttachedPost postUri={postUri} />
          </View>
          <IconButton
            icon="close"
            label="Remove post"
            onPress={() => updateChatDraft(scope.did, convoId, { postUri: undefined })}
          />
        </View>
      )}
      {lengthError && <InlineError message={lengthError} />}
      <View className="flex-row items-end gap-1.5">
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Message"
          value={draft?.text ?? ''}
          onChangeText={(newText) => updateChatDraft(scope.did, convoId, { text: newText })}
          className="max-h-32 min-h-11 flex-1 rounded-sheet bg-control px-4 py-[11px]"
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send"
          disabled={isEmpty || lengthError !== undefined}
          onPress={handleSend}
        />
      </View>
    </View>
  );
}
