import type { ReactElement } from 'react';
import { DocumentReader } from '@/components/reader/DocumentReader';
import { usePackQuery } from '@/hooks/usePackQuery';
import { loadServiceDocument, type ServiceBook } from '@/repository/serviceBooks';

type ServiceDocumentReaderProps = {
  book: ServiceBook;
  documentId: string;
  /** The title until the document has loaded. */
  bookTitle: string;
  listFooter?: ReactElement;
};

export function ServiceDocumentReader({
  book,
  documentId,
  bookTitle,
  listFooter,
}: ServiceDocumentReaderProps): ReactElement {
  const { data, error, refetch } = usePackQuery(['serviceDocument', book, documentId], (packReader) =>
    loadServiceDocument(packReader, book, documentId),
  );
  return (
    <DocumentReader
      isPrayer
      documentId={`${book}/${documentId}`}
      title={data?.title ?? bookTitle}
      blocks={{ data: data?.blocks, error, refetch }}
      listFooter={listFooter}
    />
  );
}
