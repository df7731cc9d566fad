import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';

import { useEditorState } from '../editor/EditorProvider';

export function PublishProgressBar(): ReactNode {
  const progress = useEditorState((state) => state.progress);
  if (!progress) return null;

  return (
    <View className="min-h-14 flex-row items-center gap-4 border-t border-border px-4 py-1.5">
      <View aria-live="polite" className="flex-1 gap-1.5">
        <Text variant="small" weight="bold">
          {progress.label}
        </Text>
        <ProgressBar label={progress.label} fraction={progress.fraction} />
      </View>
      {progress.cancel && (
        <Button label="Cancel" variant="secondary" size="small" onPress={progress.cancel} />
      )}
    </View>
  );
}
