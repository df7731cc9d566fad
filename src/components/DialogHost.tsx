import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { ThemeRoot } from '@/theme/ThemeProvider';

import { Button } from './Button';
import { dialogStore } from './dialog';
import { Text } from './Text';

export function DialogHost(): ReactNode {
  const { dialog } = useStore(dialogStore);
  if (!dialog) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={dialog.title}
      onRequestClose={dialog.onCancel}
    >
      <ThemeRoot>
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
      </ThemeRoot>
    </Modal>
  );
}
