import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionLabel } from '@/components/SectionLabel';
import { SwitchRow } from '@/components/SwitchRow';

import { useSettingState } from './useSettingState';

export function TimelineSettingsScreen(): ReactNode {
  const [unifiedReplies, setUnifiedReplies] = useSettingState('unifiedReplies');
  const [cloudSync, setCloudSync] = useSettingState('cloudSync');

  return (
    <ScrollScreen title="Timeline">
      <SectionLabel title="Following" />
      <SwitchRow
        label="Unified replies"
        description="Show replies to people you follow, under the post they answer. When off, Following has no replies."
        value={unifiedReplies}
        onChange={setUnifiedReplies}
      />
      <SectionLabel title="Reading position" />
      <SwitchRow
        label="Cloud position sync"
        description="Carry on from the same post on your other devices. When off, your position stays on this device."
        value={cloudSync}
        onChange={setCloudSync}
      />
    </ScrollScreen>
  );
}
