import { readingPositionsSchema, recordPosition } from '@/lib/reader/positions';
import { createValueStore } from '../persistence';

export const readingPositionsStore = createValueStore(
  { name: 'readingPositions', version: 1, schema: readingPositionsSchema, isBackedUp: true },
  [],
);

export function saveReadingPosition(documentId: string, blockIndex: number): void {
  const position = { documentId, blockIndex, savedAt: new Date().toISOString() };
  readingPositionsStore.setValue(recordPosition(readingPositionsStore.getValue(), position));
}
