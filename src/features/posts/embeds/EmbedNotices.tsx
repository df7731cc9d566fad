import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { UnavailableEmbed } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';

import { UNAVAILABLE_TEXTS, UNKNOWN_EMBED_TEXT } from './embedTexts';
import { openOnWeb } from '../actions/openOnWeb';

const UNAVAILABLE_ICONS: Record<UnavailableEmbed['reason'], IconName> = {
  deleted: 'trash-outline',
  blocked: 'ban-outline',
  detached: 'unlink-outline',
  moderated: 'eye-off-outline',
};

interface EmbedNoticeProps {
  icon: IconName;
  message: string;
  action?: ReactNode;
}

function EmbedNotice({ icon, message, action }: EmbedNoticeProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5 rounded-card bg-control p-3">
      <Icon name={icon} size={19} tone="muted" />
      <View className="flex-1 items-start">
        <Text variant="small" weight="semibold" tone="muted">
          {message}
        </Text>
        {action}
      </View>
    </View>
  );
}

export function UnavailableEmbedNotice({ reason }: Pick<UnavailableEmbed, 'reason'>): ReactNode {
  return <EmbedNotice icon={UNAVAILABLE_ICONS[reason]} message={UNAVAILABLE_TEXTS[reason]} />;
}

/** `postUri` is the post that holds the embed, if a post does. */
export function UnknownEmbedNotice({ postUri }: { postUri: string | undefined }): ReactNode {
  const action = postUri !== undefined && (
    <Button
      role="link"
      label="View on the web"
      variant="link"
      size="inline"
      onPress={() => openOnWeb(postUri)}
      className="-my-2.5"
    />
  );
  return <EmbedNotice icon="attach-outline" message={UNKNOWN_EMBED_TEXT} action={action} />;
}
