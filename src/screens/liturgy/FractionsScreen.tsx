import type { ReactElement } from 'react';
import { ServiceDocumentReader } from '@/components/liturgy/ServiceDocumentReader';
import { liturgyStrings } from '@/constants/strings/liturgy';
import { FRACTIONS_DOCUMENT_ID } from '@/lib/liturgy/liturgyPack';

export function FractionsScreen(): ReactElement {
  return (
    <ServiceDocumentReader
      book="liturgy"
      documentId={FRACTIONS_DOCUMENT_ID}
      bookTitle={liturgyStrings.fractions}
    />
  );
}
