import type { FlashListProps } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps, ReactElement } from 'react';
import { AppText } from './AppText';
import { MessageState } from './MessageState';
import { VirtualList } from './VirtualList';

type ResultListProps<T> = FlashListProps<T> & {
  /** Shown above a list that has results, such as their count. A screen reader announces each change. */
  caption: string;
  emptyState: Omit<ComponentProps<typeof MessageState>, 'icon'>;
};

/** The results of a search. Change its `key` to scroll back to the top. */
export function ResultList<T>({ caption, emptyState, ...listProps }: ResultListProps<T>): ReactElement {
  const hasResults = Boolean(listProps.data?.length);
  return (
    <VirtualList
      ListHeaderComponent={
        <AppText variant="label" color="mutedText" aria-live="polite" style={{ paddingBottom: 8 }}>
          {hasResults && caption}
        </AppText>
      }
      ListEmptyComponent={<MessageState icon={SearchX} {...emptyState} />}
      {...listProps}
    />
  );
}
