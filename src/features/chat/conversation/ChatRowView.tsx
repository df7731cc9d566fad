import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { useServerTime } from '@/hooks/useServerTime';

import type { ChatRow } from './chatRows';
import { formatSentTime } from '../message/describeMessage';
import { MessageRow } from '../message/MessageRow';
import type { MessageRowContext } from '../message/MessageRow';
import { UnsentMessageRow } from '../message/UnsentMessageRow';

function TimeSeparator({ sentAt }: { sentAt: string }): ReactNode {
  return (
    <Text role="heading" variant="caption" weight="bold" tone="muted" className="pt-4 text-center">
      {formatSentTime(sentAt, useServerTime())}
    </Text>
  );
}

export function ChatRowView({ row, ...context }: MessageRowContext & { row: ChatRow }): ReactNode {
  switch (row.type) {
    case 'message':
      return (
        <MessageRow
          message={row.message}
          isRunStart={row.isRunStart}
          isRunEnd={row.isRunEnd}
          {...context}
        />
      );
    case 'unsent':
      return <UnsentMessageRow message={row.message} />;
    case 'separator':
      return <TimeSeparator sentAt={row.sentAt} />;
    case 'notice':
      return (
        <Text variant="caption" tone="muted" className="px-8 pt-2.5 text-center">
          {row.text}
        </Text>
      );
  }
}
