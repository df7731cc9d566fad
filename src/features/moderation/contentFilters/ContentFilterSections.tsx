import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Actor } from '@/api/generated/types.gen';
import { confirmAction } from '@/components/dialog';
import { Icon } from '@/components/Icon';
import { MenuRow } from '@/components/MenuRow';
import { QueryFallback } from '@/components/QueryFallback';
import { SectionLabel } from '@/components/SectionLabel';
import { SkeletonList, SkeletonShape } from '@/components/Skeleton';
import { SwitchRow } from '@/components/SwitchRow';
import { formatQuantity } from '@/utils/formatCount';

import { LabelFilterRows } from './LabelFilterRows';
import type { ContentFilterProps } from './LabelFilterRows';
import { useContentFilters } from './useContentFilters';

function confirmAge(): Promise<boolean> {
  return confirmAction({
    title: 'Are you 18 or older?',
    message: 'This setting also applies in your other Bluesky apps.',
    confirmLabel: "I'm 18 or older",
  });
}

function AdultContentRow({ filters, onChange }: ContentFilterProps): ReactNode {
  const { isAdultContentEnabled, isUnderage } = filters;

  async function handleChange(isEnabled: boolean): Promise<void> {
    if (!isEnabled || (await confirmAge())) onChange({ type: 'adultContent', isEnabled });
  }

  return (
    <SwitchRow
      label="Allow adult content"
      description={
        isUnderage ? 'Only for people aged 18 or older' : 'Choose how sexual and graphic media show'
      }
      disabled={isUnderage && !isAdultContentEnabled}
      value={isAdultContentEnabled}
      onChange={(isEnabled) => void handleChange(isEnabled)}
    />
  );
}

/** Collapsed at first, because a labeler can define hundreds of labels. */
function LabelerSection({ labeler, ...props }: ContentFilterProps & { labeler: Actor }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const labels = props.filters.labels.filter(({ labelerDid }) => labelerDid === labeler.did);
  if (labels.length === 0) return null;

  return (
    <>
      <MenuRow
        icon="shield-checkmark-outline"
        label={labeler.displayName}
        description={formatQuantity(labels.length, 'label')}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <LabelFilterRows labelerDid={labeler.did} {...props} />}
    </>
  );
}

function ContentFilterSkeleton(): ReactNode {
  return (
    <SkeletonList rowCount={4}>
      <View className="gap-2.5 px-4 pt-6">
        <SkeletonShape className="h-3.5 w-2/5" />
        <View className="h-11 rounded-field bg-control" />
      </View>
    </SkeletonList>
  );
}

export function ContentFilterSections(): ReactNode {
  const { query, filters, changeFilter } = useContentFilters();
  if (!filters) return <QueryFallback query={query} skeleton={<ContentFilterSkeleton />} />;

  const props = { filters, onChange: changeFilter };
  return (
    <>
      <SectionLabel title="Content filters" />
      <AdultContentRow {...props} />
      <LabelFilterRows {...props} />
      {filters.labels.some(({ labelerDid }) => labelerDid) && (
        <SectionLabel title="Moderation services" />
      )}
      {filters.labelers.map((labeler) => (
        <LabelerSection key={labeler.did} labeler={labeler} {...props} />
      ))}
    </>
  );
}
