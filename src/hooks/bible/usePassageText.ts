import type { UseQueryResult } from '@tanstack/react-query';
import type { Passage } from '@/lib/bible/passage';
import { removeDiacritics } from '@/lib/search/normalization';
import { readPassageText } from '@/repository/verses';
import { useSettings } from '@/store/settings';
import { usePackQuery } from '../usePackQuery';

/** Returns a function that applies the user's diacritics setting to Bible text. */
export function useVerseFormatter(): (text: string) => string {
  const { showsDiacritics } = useSettings();
  return (text) => (showsDiacritics ? text : removeDiacritics(text));
}

export function usePassageText(passage: Passage): UseQueryResult<string> {
  const { showsDiacritics } = useSettings();
  const formatVerse = useVerseFormatter();
  return usePackQuery(['passageText', passage, showsDiacritics], async (packReader) =>
    formatVerse(await readPassageText(packReader, passage)),
  );
}
