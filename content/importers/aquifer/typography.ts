import { convertToAsciiDigits, formatDigits } from '@/lib/text/digits';

/** Collapses spaces, drops the source's asterisks, and converts digits and punctuation to their Arabic forms. */
export function formatArticleText(text: string): string {
  return (
    convertToAsciiDigits(text)
      .replace(/[*\p{Cf}]/gu, '')
      .replace(/\s+/g, ' ')
      .replace(/(?<=\d),(?=\d{3}(?!\d))/g, '٬')
      .replaceAll(',', '،')
      .replaceAll(';', '؛')
      .replace(/# ?(?=\d)/g, 'رقم ')
      // The right-to-left mark makes `3:16` read as chapter, then verse.
      .replace(/(?<=\d) ?: ?(?=\d)/g, '\u200F:')
      // Digits beside a Latin letter belong to a siglum, such as 1QS.
      .replace(/\b\d+\b/g, formatDigits)
  );
}
