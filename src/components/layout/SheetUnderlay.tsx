import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create<number>(() => 0);

/** Hides every `SheetUnderlay` from TalkBack until the returned function is called. */
export function hideSheetUnderlays(): () => void {
  useOpenSheetCount.setState((count) => count + 1);
  return () => useOpenSheetCount.setState((count) => count - 1);
}

/** Content that a sheet covers. Android has no modal view, so TalkBack would otherwise still read it. */
export function SheetUnderlay(props: ViewProps): ReactElement {
  const isCovered = useOpenSheetCount() > 0;
  return (
    <View
      {...props}
      // A flattened view would move its native children to another parent each time `isCovered` changes.
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
    />
  );
}
