import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { zRestrictionType } from '@/api/generated/zod.gen';
import { MenuRow } from '@/components/MenuRow';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

import { ContentFilterSections } from './contentFilters/ContentFilterSections';
import { RESTRICTION_TEXTS } from './restrictionTexts';

export function ModerationScreen(): ReactNode {
  return (
    <Screen edges={['top', 'bottom']} header={<StackHeader title="Moderation" />}>
      <ScrollView contentContainerClassName="grow pb-6 pt-2">
        <MenuRow
          icon="text-outline"
          label="Muted words"
          onPress={() => router.push('/settings/muted-words')}
        />
        {zRestrictionType.options.map((type) => (
          <MenuRow
            key={type}
            icon={RESTRICTION_TEXTS[type].icon}
            label={RESTRICTION_TEXTS[type].title}
            onPress={() =>
              router.push({ pathname: '/settings/moderated-accounts', params: { type } })
            }
          />
        ))}
        <ContentFilterSections />
      </ScrollView>
    </Screen>
  );
}
