import { router } from 'expo-router';
import type { Href } from 'expo-router';
import { Fragment } from 'react';
import type { ReactNode } from 'react';

import { MenuRow } from '@/components/MenuRow';
import type { MenuRowProps } from '@/components/MenuRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionLabel } from '@/components/SectionLabel';

import { AccountCard } from './AccountCard';

const SECTIONS: { title: string; rows: (MenuRowProps & { route: Href })[] }[] = [
  {
    title: 'Preferences',
    rows: [
      { label: 'Appearance', icon: 'color-palette-outline', route: '/settings/appearance' },
      { label: 'Timeline', icon: 'reader-outline', route: '/settings/timeline' },
      { label: 'Feeds', icon: 'options-outline', route: '/feeds' },
      { label: 'Translation', icon: 'language-outline', route: '/settings/translation' },
      { label: 'Moderation', icon: 'shield-checkmark-outline', route: '/settings/moderation' },
      { label: 'Notifications', icon: 'notifications-outline', route: '/settings/notifications' },
    ],
  },
  {
    title: 'Your data',
    rows: [
      { label: 'Backup', icon: 'download-outline', route: '/settings/backup' },
      { label: 'Thread archives', icon: 'archive-outline', route: '/settings/archives' },
      {
        label: 'Delete my data from the Dogear server',
        icon: 'trash-outline',
        route: '/settings/delete-data',
      },
    ],
  },
  {
    title: 'Dogear',
    rows: [
      { label: 'Purchase', icon: 'heart-outline', route: '/settings/purchase' },
      { label: 'About', icon: 'information-circle-outline', route: '/settings/about' },
    ],
  },
];

export function SettingsScreen(): ReactNode {
  return (
    <ScrollScreen title="Settings">
      <AccountCard />
      {SECTIONS.map(({ title, rows }) => (
        <Fragment key={title}>
          <SectionLabel title={title} />
          {rows.map(({ route, ...row }) => (
            <MenuRow key={row.label} {...row} onPress={() => router.push(route)} />
          ))}
        </Fragment>
      ))}
    </ScrollScreen>
  );
}
