import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ProfileTab } from '@/api/generated/types.gen';
import type { TabOption } from '@/components/ChipTabs';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';

export const PROFILE_TABS: TabOption<ProfileTab>[] = [
  { value: 'posts', label: 'Posts' },
  { value: 'replies', label: 'Replies' },
  { value: 'media', label: 'Media' },
  { value: 'likes', label: 'Likes' },
];

interface ProfileTabsProps {
  value: ProfileTab;
  onChange: (tab: ProfileTab) => void;
}

export function ProfileTabs({ value, onChange }: ProfileTabsProps): ReactNode {
  return (
    <View role="tablist" aria-label="Profile sections" className="flex-row border-b border-border">
      {PROFILE_TABS.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="shrink grow items-center"
          >
            <View
              className={`min-h-11 max-w-full justify-center border-b-[3px] px-1.5 pb-1 pt-2 ${isSelected ? 'border-foreground' : 'border-transparent'}`}
            >
              <Text
                variant="small"
                weight={isSelected ? 'extrabold' : 'bold'}
                tone={isSelected ? 'default' : 'muted'}
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
