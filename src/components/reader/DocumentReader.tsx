import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import type { ScreenHeaderProps } from '@/components/layout/ScreenHeader';
import { QueryState } from '@/components/ui/QueryState';
import type { Block } from '@/lib/text/blocks';
import { ChurchModeTheme } from './ChurchModeTheme';
import { DocumentBody, type DocumentBodyProps } from './DocumentBody';

type BlockQuery = ComponentProps<typeof QueryState<Block[]>>['query'];

type DocumentReaderProps = ScreenHeaderProps &
  Omit<DocumentBodyProps, 'blocks'> & {
    /** The blocks, or a query whose data is the blocks. */
    blocks: Block[] | BlockQuery;
    /** Stays between the header and the text in every state, such as `ListControls` or an open sheet. */
    children?: ReactNode;
  };

/** A whole screen of text with font controls, a table of contents, a remembered position and church mode. */
export function DocumentReader({
  title,
  actions,
  blocks,
  children,
  ...bodyProps
}: DocumentReaderProps): ReactElement {
  function renderBody(loadedBlocks: Block[]): ReactElement {
    return <DocumentBody key={bodyProps.documentId} {...bodyProps} blocks={loadedBlocks} />;
  }

  return (
    <ChurchModeTheme>
      <Screen title={title} actions={actions}>
        {children}
        {Array.isArray(blocks) ? renderBody(blocks) : <QueryState query={blocks}>{renderBody}</QueryState>}
      </Screen>
    </ChurchModeTheme>
  );
}
