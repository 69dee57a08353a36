import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMiniPlayerHeight } from '@/components/audio/MiniPlayer';
import { Banner } from '@/components/ui/Banner';
import { SCREEN_MARGIN, TAB_BAR_HEIGHT } from '@/constants/layout';
import { hideToast, useToastStore } from '@/store/toast';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 8000;

export function ToastHost(): ReactElement | null {
  const { toast } = useToastStore();
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + useMiniPlayerHeight() + SCREEN_MARGIN;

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
