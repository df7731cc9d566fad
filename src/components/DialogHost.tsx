import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from './Button';
import { dialogStore } from './dialog';
import { Overlay } from './Overlay';
import { Text } from './Text';

export function DialogHost(): ReactNode {
  const { dialog } = useStore(dialogStore);
  if (!dialog) return null;

  return (
    <Overlay label={dialog.title} onClose={dialog.onCancel}>
      <View className="flex-1 items-center justify-center bg-black/50 px-6 py-12">
        <ScrollView
          className="w-full max-w-sm grow-0 rounded-sheet bg-surfaceRaised"
          bounces={false}
        >
          <View className="gap-2 px-5 pb-3 pt-6">
            <Text role="heading" variant="large" weight="extrabold" className="text-center">
              {dialog.title}
            </Text>
            {dialog.message ? (
              <Text tone="muted" className="text-center">
                {dialog.message}
              </Text>
            ) : null}
            <View className="mt-3 gap-2">
              {dialog.buttons.map((button) => (
                <Button key={button.label} size="large" {...button} />
              ))}
              <Button
                size="large"
                variant="plain"
                label={dialog.cancelLabel ?? 'Cancel'}
                onPress={dialog.onCancel}
              />
            </View>
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
