import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ChatItem } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';

import { describeMessageContent, getSenderName } from '../message/describeMessage';

const MAX_ANNOUNCED_ITEMS = 3;

/** Speaks what others add to `items`, which is undefined while the chat is not on screen. */
export function useMessageAnnouncements(items: ChatItem[] | undefined): void {
  const { did } = useAccountScope();
  const latestSentAtRef = useRef<string>(undefined);

  useEffect(() => {
    const previousSentAt = latestSentAtRef.current;
    latestSentAtRef.current = items && (items.at(-1)?.sentAt ?? '');
    if (!items || previousSentAt === undefined) return;

    const announcement = items
      .filter((item) => item.sentAt > previousSentAt)
      .filter((item) => item.type === 'notice' || item.senderDid !== did)
      .slice(-MAX_ANNOUNCED_ITEMS)
      .map((item) =>
        item.type === 'notice'
          ? item.text
          : `${getSenderName(item, did)}: ${describeMessageContent(item)}`,
      )
      .join('\n');
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [did, items]);
}
