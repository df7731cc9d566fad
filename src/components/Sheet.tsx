import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/ThemeProvider';

import { Overlay } from './Overlay';
import { Text } from './Text';

const MAX_WIDTH_PT = 560;
const MARGIN_PT = 16;

interface SheetProps {
  title: string;
  /** False keeps the title for screen readers only. */
  isTitleVisible?: boolean;
  onClose: () => void;
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
    />
  );
}

function SheetHandle(): ReactNode {
  return (
    <View className="-mb-px items-center rounded-t-sheet bg-surfaceRaised pb-3 pt-2">
      <View className="h-[5px] w-9 rounded-full bg-border" />
    </View>
  );
}

/** Open while mounted. */
export function Sheet({ title, isTitleVisible = true, onClose, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();

  return (
    <Overlay label={title} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        enableOverDrag={false}
        onClose={onClose}
        topInset={insets.top + MARGIN_PT}
        backdropComponent={SheetBackdrop}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH_PT) / 2) }}
      >
        <BottomSheetScrollView style={{ backgroundColor: colors.surfaceRaised }}>
          <View style={{ paddingBottom: insets.bottom + MARGIN_PT }}>
            {isTitleVisible && (
              <Text role="heading" variant="heading" numberOfLines={2} className="px-4 pb-2">
                {title}
              </Text>
            )}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}
