import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SCREEN_MARGIN } from '@/constants/layout';

/** One row of chips or cards that scrolls under the screen's side margins. */
export function HorizontalStrip({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN }}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, gap: 8 }}
    >
      {children}
    </ScrollView>
  );
}
