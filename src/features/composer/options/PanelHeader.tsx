import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

import { useEditor } from '../editor/EditorProvider';
import { closePanel } from '../editor/editorStore';

/** A panel applies each change at once, so Done only closes it. */
export function PanelHeader({ title }: { title: string }): ReactNode {
  const editor = useEditor();

  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4">
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
      <Button label="Done" size="small" onPress={() => closePanel(editor)} />
    </View>
  );
}
