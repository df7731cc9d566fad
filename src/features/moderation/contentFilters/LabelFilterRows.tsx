import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ContentFilterChange, ContentFilters } from '@/api/generated/types.gen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';

const VISIBILITY_OPTIONS = [
  { value: 'show', label: 'Show' },
  { value: 'warn', label: 'Warn' },
  { value: 'hide', label: 'Hide' },
] as const;

export interface ContentFilterProps {
  filters: ContentFilters;
  onChange: (change: ContentFilterChange) => void;
}

/** The labels of `labelerDid`, or the global labels if it is omitted. */
export function LabelFilterRows({
  filters,
  labelerDid,
  onChange,
}: ContentFilterProps & { labelerDid?: string }): ReactNode {
  const labels = filters.labels.filter((filter) => filter.labelerDid === labelerDid);

  return labels.map(({ label, name, description, visibility, isAdultOnly }) => {
    const isLocked = isAdultOnly && !filters.isAdultContentEnabled;
    return (
      <View key={label} className="gap-2 px-4 py-2.5">
        <View accessible>
          <Text weight="extrabold" tone={isLocked ? 'muted' : 'default'}>
            {name}
          </Text>
          <Text variant="caption" weight="medium" tone="muted">
            {isLocked ? 'Hidden while adult content is off.' : description}
          </Text>
        </View>
        {!isLocked && (
          <SegmentedControl
            label={name}
            options={VISIBILITY_OPTIONS}
            value={visibility}
            onChange={(value) => onChange({ type: 'label', label, labelerDid, visibility: value })}
          />
        )}
      </View>
    );
  });
}
