import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMiniPlayerHeight } from '@/components/audio/MiniPlayer';
import { Banner } from '@/components/ui/Banner';
import { SCREEN_MARGIN, TAB_BAR_HEIGHT } from '@/constants/layout';
import { hideToast, useToastStore } from '@/store/toast';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 8000;

export function ToastHost(): ReactElement | null {
  const { toast } = useToastStore();
  const bottomBarsHeight = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + useMiniPlayerHeight();
  const bottom = useKeyboardHeight() + bottomBarsHeight + SCREEN_MARGIN;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  function runAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    <View
      testID="toast"
      style={{
        position: 'absolute',
        bottom,
        start: SCREEN_MARGIN,
        end: SCREEN_MARGIN,
        pointerEvents: toast.action ? 'auto' : 'none',
      }}
    >
      <Banner
        tone="inverse"
        message={toast.message}
        action={toast.action && { ...toast.action, onPress: runAction }}
      />
    </View>
  );
}

/** The keyboard covers the window and does not resize it, on iOS and on edge-to-edge Android. */
function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return height;
}
