import type { ReactElement } from 'react';
import { Screen, type ScreenProps } from './Screen';
import { ScrollBody } from './ScrollBody';

/** A screen of bounded content. A long list uses `VirtualList` inside `Screen`. */
export function ScrollScreen({ children, ...screenProps }: ScreenProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
