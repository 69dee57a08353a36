import {
  formatPassageId,
  getFirstVerse,
  parsePassageIdOrThrow,
  type VerseLocation,
} from '@/lib/bible/passage';
import { biblePositionStore } from '@/store/biblePosition';
import { useStoredValue } from '@/store/persistence';

export function saveBiblePosition(position: VerseLocation): void {
  biblePositionStore.setValue(formatPassageId(position));
}

export function useBiblePosition(): [VerseLocation, (position: VerseLocation) => void] {
  const passageId = useStoredValue(biblePositionStore);
  return [getFirstVerse(parsePassageIdOrThrow(passageId)), saveBiblePosition];
}
