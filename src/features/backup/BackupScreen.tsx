import type { ReactNode } from 'react';

import { InfoRow } from '@/components/InfoRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';

import { ExportCard } from './ExportCard';

export function BackupScreen(): ReactNode {
  return (
    <ScrollScreen title="Backup">
      <ExportCard />
      <SectionLabel title="What's inside" />
      <InfoRow
        icon="images-outline"
        label="Posts and media"
        description="Open index.html to read them."
      />
      <InfoRow
        icon="cube-outline"
        label="Your repository"
        description="Your profile, follows and likes too, in Bluesky's own format."
      />
      <InfoRow
        icon="chatbubbles-outline"
        label="Private data"
        description="Chats, saved posts, mutes and preferences."
      />
      <InfoRow
        icon="document-text-outline"
        label="Drafts and settings"
        description="From this device."
      />
      <Text variant="caption" weight="medium" tone="muted" className="px-4 pt-4">
        The file holds no password, but it does hold your chats, so keep it somewhere private. The
        Dogear server deletes its copy within a day.
      </Text>
    </ScrollScreen>
  );
}
