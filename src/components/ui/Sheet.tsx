import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { Theme, useThemeName } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import X from 'lucide-react-native/icons/x';
import { type Key, type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';
import { useThemeColors } from '@/hooks/useThemeColors';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type SheetProps = {
  title: string;
  onClose(): void;
  /** Keeps one height while the content changes, as in a filtered list. */
  isFullHeight?: boolean;
  /** A change scrolls the sheet back to its top. */
  scrollKey?: Key | null;
  /** The content scrolls to this offset once the sheet is open. */
  initialScrollOffset?: number;
  children: ReactNode;
};

/**
 * A bottom sheet that is open while it is mounted. It scrolls, and Android's Back closes it.
 * Its children render in a portal, so `useRoute` and `useFocusEffect` are not available to them.
 */
export function Sheet({
  title,
  onClose,
  isFullHeight,
  scrollKey,
  initialScrollOffset,
  children,
}: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const [hasOpened, setHasOpened] = useState(false);
  const themeName = useThemeName();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const maxHeight = (useWindowDimensions().height - insets.top) * 0.92;

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // The library also reports a dismissal after an unmount, when the owner may already show another sheet.
  function handleDismiss(): void {
    if (modalRef.current) onClose();
  }

  // The library locks scrolling until the sheet has reached its snap point.
  useEffect(() => {
    if (hasOpened && initialScrollOffset) scrollRef.current?.scrollTo({ y: initialScrollOffset });
  }, [hasOpened, initialScrollOffset]);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      onChange={() => setHasOpened(true)}
      stackBehavior="push"
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? [maxHeight] : undefined}
      maxDynamicContentSize={maxHeight}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={{ backgroundColor: colors.card }}
    >
      <BottomSheetScrollView key={scrollKey} ref={scrollRef} keyboardShouldPersistTaps="handled">
        <Theme name={themeName}>
          <YStack
            role="dialog"
            aria-modal
            aria-label={title}
            paddingHorizontal={SCREEN_MARGIN}
            paddingBottom={insets.bottom + SCREEN_MARGIN}
          >
            <YStack
              alignSelf="center"
              width={40}
              height={4}
              marginTop={8}
              borderRadius="pill"
              backgroundColor="border"
            />
            <XStack alignItems="center" marginEnd={-12}>
              <AppText role="heading" variant="heading" style={{ flex: 1 }}>
                {title}
              </AppText>
              <IconButton icon={X} label={commonStrings.close} onPress={onClose} />
            </XStack>
            <YStack gap={12}>{children}</YStack>
          </YStack>
        </Theme>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={commonStrings.closeSheet}
      accessibilityHint={commonStrings.closeSheet}
    />
  );
}

/** Replaces the library's background, which has an English accessibility label. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View style={[style, { borderTopLeftRadius: 20, borderTopRightRadius: 20, pointerEvents: 'none' }]} />
  );
}
