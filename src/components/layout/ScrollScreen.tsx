import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SCREEN_MARGIN } from '@/constants/layout';
import { Screen, type ScreenProps } from './Screen';

/** A screen of bounded content. A long list uses `VirtualList` inside `Screen`. */
export function ScrollScreen({ children, ...screenProps }: ScreenProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 24, gap: 12 }}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
