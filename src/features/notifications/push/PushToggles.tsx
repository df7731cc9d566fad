import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { PushCategory } from '@/api/generated/types.gen';
import { useCurrentAccount } from '@/auth/AccountScope';
import type { IconName } from '@/components/Icon';
import { SectionLabel } from '@/components/SectionLabel';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useSetting } from '@/hooks/useSetting';

import { PermissionNotice } from './PermissionNotice';
import { usePushToggle } from './usePushToggle';

const CATEGORY_ROWS: { category: PushCategory; label: string; icon: IconName }[] = [
  { category: 'mention', label: 'Mentions', icon: 'at' },
  { category: 'reply', label: 'Replies', icon: 'chatbubble-outline' },
  { category: 'quote', label: 'Quotes', icon: 'chatbox-ellipses-outline' },
  { category: 'like', label: 'Likes', icon: 'heart-outline' },
  { category: 'repost', label: 'Reposts', icon: 'repeat' },
  { category: 'follow', label: 'New followers', icon: 'person-add-outline' },
  { category: 'message', label: 'Messages', icon: 'chatbubbles-outline' },
];

export function PushToggles(): ReactNode {
  const { handle, hasChatAccess } = useCurrentAccount();
  const pushPrefs = useSetting('pushPrefs');
  const { changeCategory, isPermissionMissing } = usePushToggle();

  return (
    <>
      <ScrollView>
        <SectionLabel title="Push alerts" />
        {CATEGORY_ROWS.map(({ category, label, icon }) => {
          const isAvailable = category !== 'message' || hasChatAccess;
          return (
            <SwitchRow
              key={category}
              label={label}
              icon={icon}
              description={isAvailable ? undefined : 'Needs an app password that allows messages'}
              disabled={!isAvailable}
              value={isAvailable && pushPrefs[category] === true}
              onChange={(isEnabled) => changeCategory({ category, isEnabled })}
            />
          );
        })}
        <Text variant="small" tone="muted" className="p-4">
          These apply to @{handle} on this device. Anything you have muted or blocked stays quiet.
        </Text>
      </ScrollView>
      {isPermissionMissing && <PermissionNotice />}
    </>
  );
}
