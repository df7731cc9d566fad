import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast from 'react-native-toast-message';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import type { ToastContent } from './toast';

const TAB_BAR_CLEARANCE_PT = 72;

function ToastCard({
  message,
  icon = 'checkmark-circle-outline',
  action,
}: ToastContent): ReactNode {
  function handleActionPress(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View className="w-full max-w-lg px-4">
      <View
        role="alert"
        className="min-h-12 flex-row items-center gap-2.5 rounded-card bg-foreground px-4"
      >
        <Icon name={icon} size={20} tone="inverse" />
        <Text variant="small" weight="bold" tone="inverse" className="min-w-0 flex-1 py-3">
          {message}
        </Text>
        {action && (
          <Pressable
            onPress={handleActionPress}
            className="min-h-11 min-w-11 max-w-[40%] items-end justify-center"
          >
            <Text variant="small" weight="extrabold" tone="inverse" className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  message: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const toast = (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + TAB_BAR_CLEARANCE_PT}
    />
  );

  if (Platform.OS !== 'ios') return toast;

  // UIKit presents a transparent route above the app's root view.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}
