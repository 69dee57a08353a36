import type { ReactElement } from 'react';
import { ReadingText } from '@/components/ui/ReadingText';
import { TextSpan } from '@/components/ui/TextSpan';
import { useVerseFormatter } from '@/hooks/bible/usePassageText';
import { formatDigits } from '@/lib/text/digits';
import { useSettings } from '@/store/settings';

/** One numbered verse, by the user's font, diacritics and numbering settings. */
export function VerseText({ verse, text }: { verse: number; text: string }): ReactElement {
  const { showsVerseNumbers } = useSettings();
  const formatVerse = useVerseFormatter();
  return (
    <ReadingText>
      {showsVerseNumbers && <TextSpan color="primary">{`${formatDigits(verse)}\u00A0 `}</TextSpan>}
      {formatVerse(text)}
    </ReadingText>
  );
}
