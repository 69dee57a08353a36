import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { SCREEN_MARGIN } from '@/constants/layout';

type VirtualListProps<T> = FlashListProps<T> & {
  ref?: Ref<FlashListRef<T>>;
  /** Set for items that have their own horizontal padding, such as `ListRow`. */
  isFullWidth?: boolean;
};

export function VirtualList<T>({ isFullWidth, ...props }: VirtualListProps<T>): ReactElement {
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: isFullWidth ? 0 : SCREEN_MARGIN, paddingBottom: 24 }}
      {...props}
    />
  );
}
