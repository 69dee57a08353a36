import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SCREEN_MARGIN } from '@/constants/layout';

/** Scrolling content with the standard margins and gaps. */
export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 24, gap: 12 }}
    >
      {children}
    </ScrollView>
  );
}
