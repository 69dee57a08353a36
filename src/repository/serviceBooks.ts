import type { HolyWeekIndex } from '@/lib/liturgy/holyWeek';
import {
  type DocumentSummary,
  getDocumentFileName,
  INDEX_FILE_NAME,
  type ServiceDocument,
  type TasbehaSummary,
} from '@/lib/liturgy/servicePacks';
import type { PackReader } from '@/services/packReader';

export type ServiceBook = 'agpeya' | 'liturgy' | 'holyWeek' | 'tasbeha';

export function loadServiceDocument(
  packReader: PackReader,
  book: ServiceBook,
  documentId: string,
): Promise<ServiceDocument> {
  return packReader.readJson(book, getDocumentFileName(documentId));
}

export function loadOccasionalPrayers(packReader: PackReader): Promise<DocumentSummary[]> {
  return packReader.readJson('agpeya', INDEX_FILE_NAME);
}

export function loadTasbehaDays(packReader: PackReader): Promise<TasbehaSummary[]> {
  return packReader.readJson('tasbeha', INDEX_FILE_NAME);
}

export function loadHolyWeekIndex(packReader: PackReader): Promise<HolyWeekIndex> {
  return packReader.readJson('holyWeek', INDEX_FILE_NAME);
}
