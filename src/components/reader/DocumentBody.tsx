import type { ReactElement } from 'react';
import { ReadingList } from '@/components/ui/ReadingList';
import { type ReadingPositionOptions, useReadingPosition } from '@/hooks/reader/useReadingPosition';
import type { Block } from '@/lib/text/blocks';
import { useReaderPreferences } from '@/store/liturgy/readerPreferences';
import { BlockView } from './BlockView';
import { DocumentToolbar } from './DocumentToolbar';

export type DocumentBodyProps = ReadingPositionOptions & {
  blocks: Block[];
  /** Scrolls with the text, above its first block. */
  listHeader?: ReactElement | null;
  /** Scrolls with the text, below its last block. */
  listFooter?: ReactElement | null;
  onChoicePress?(choiceId: string): void;
};

export function DocumentBody({
  blocks,
  listHeader,
  listFooter,
  onChoicePress,
  ...positionOptions
}: DocumentBodyProps): ReactElement {
  const { showsTransliteration } = useReaderPreferences();
  const { jump, topIndex, jumpToBlock, reportScroll } = useReadingPosition(positionOptions, blocks.length);

  return (
    <>
      <ReadingList
        key={jump.count}
        testID="document"
        data={blocks}
        initialIndex={jump.blockIndex}
        onIndexChange={reportScroll}
        getItemType={(block) => block.type}
        ListHeaderComponent={listHeader}
        ListFooterComponent={listFooter}
        renderItem={({ item }) => (
          <BlockView block={item} showsTransliteration={showsTransliteration} onChoicePress={onChoicePress} />
        )}
      />
      <DocumentToolbar blocks={blocks} topIndex={topIndex} onJump={jumpToBlock} />
    </>
  );
}
