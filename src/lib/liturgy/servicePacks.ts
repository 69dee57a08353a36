import type { Block } from '../text/blocks';

/** The name of the file that lists the documents of the `agpeya`, `tasbeha` or `holyWeek` pack. */
export const INDEX_FILE_NAME = 'index';

export type DocumentSummary = { id: string; title: string };

/** A text that is the same on every date. */
export type ServiceDocument = DocumentSummary & { blocks: Block[] };

export type TasbehaSummary = DocumentSummary & { tune: 'adam' | 'watos' };

/** The prefix keeps an id from a link, such as `index`, from naming a file of another type. */
export function getDocumentFileName(documentId: string): string {
  return `document_${documentId}`;
}

export function buildDocumentFiles(documents: ServiceDocument[]): Record<string, ServiceDocument> {
  return Object.fromEntries(
    documents.map(({ id, title, blocks }) => [getDocumentFileName(id), { id, title, blocks }]),
  );
}
