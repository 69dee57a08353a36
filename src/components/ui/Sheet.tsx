import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
  useBottomSheetModal,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { Theme, useThemeName } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import X from 'lucide-react-native/icons/x';
import { type Key, type ReactElement, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideSheetUnderlays } from '@/components/layout/SheetUnderlay';
import { SCREEN_MARGIN } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';
import { useThemeColors } from '@/hooks/useThemeColors';
import { hideToast } from '@/store/toast';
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

/** Only a drag that leaves this range vertically moves the sheet. A horizontal one belongs to a slider or swipe. */
const DRAG_THRESHOLD_RANGE: [number, number] = [-8, 8];

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });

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
  const navigation = use(NavigationContext);
  const themeName = useThemeName();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const maxHeight = (useWindowDimensions().height - insets.top) * 0.92;

  useEffect(() => {
    Keyboard.dismiss();
    hideToast();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // A link or a notification opens a screen while the owner stays mounted, and the sheet would cover it.
  useEffect(() => navigation?.addListener('blur', () => modalRef.current?.dismiss()), [navigation]);

  useEffect(() => {
    if (hasOpened) return hideSheetUnderlays();
  }, [hasOpened]);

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
      activeOffsetY={DRAG_THRESHOLD_RANGE}
      failOffsetX={DRAG_THRESHOLD_RANGE}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={{ backgroundColor: colors.card }}
    >
      <BottomSheetScrollView
        key={scrollKey}
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      >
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

/** Confines VoiceOver to the sheet. A modal view hides only its siblings, so it must be the outermost one. */
function SheetContainer({ children }: { children?: ReactNode }): ReactElement {
  const { dismiss } = useBottomSheetModal();
  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={() => dismiss()}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {children}
    </View>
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
