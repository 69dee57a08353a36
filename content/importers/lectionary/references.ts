import { getVerseCount, PSALMS_BOOK } from '@/lib/bible/books';
import { createPassage, getPassageBounds, isValidPassage, type Passage } from '@/lib/bible/passage';
import type { Reading, ReadingKind, ServiceId } from '@/lib/lectionary/readings';

const READING_SEPARATOR = /(?<!\*)@/;
const CONTINUATION_SEPARATOR = '*@+';
const CHAPTER_PATTERN = /^(\d+)\.(\d+):(.+)$/;
const VERSE_RANGE_PATTERN = /^(\d+)(?:-(?:(\d+):)?(\d+|end))?$/;

/**
 * Parses the notation of the katameros tables, `book.chapter:verses`. Verses are a comma-separated list
 * of `5`, `1-12`, `17-end` or `26-2:7`. `*@+` continues a reading and a bare `@` starts another.
 */
export function parseReadings(service: ServiceId, references: string): Reading[] {
  return references.split(READING_SEPARATOR).map((reference) => {
    const passages = mergeConsecutivePassages(reference.split(CONTINUATION_SEPARATOR).flatMap(parsePassages));
    return { service, kind: getReadingKind(passages[0].book), passages };
  });
}

function parsePassages(reference: string): Passage[] {
  const [, book, chapter, verseRanges = ''] = CHAPTER_PATTERN.exec(reference) ?? [];
  return verseRanges.split(',').map((verseRange) => {
    const [, verse, endChapter = chapter, endVerse = verse] = VERSE_RANGE_PATTERN.exec(verseRange) ?? [];
    const passage = createPassage({
      book: Number(book),
      chapter: Number(chapter),
      verse: Number(verse),
      endChapter: Number(endChapter),
      endVerse: endVerse === 'end' ? getVerseCount(Number(book), Number(endChapter)) : Number(endVerse),
    });
    if (!isValidPassage(passage)) {
      throw new RangeError(
        `reference must name existing verses as book.chapter:verses, received "${reference}"`,
      );
    }
    return passage;
  });
}

function mergeConsecutivePassages(passages: Passage[]): Passage[] {
  const mergedPassages: Passage[] = [];
  for (const passage of passages) {
    const previousPassage = mergedPassages.at(-1);
    if (previousPassage && areConsecutive(previousPassage, passage)) {
      const { endChapter, endVerse } = getPassageBounds(passage);
      mergedPassages[mergedPassages.length - 1] = createPassage({ ...previousPassage, endChapter, endVerse });
    } else {
      mergedPassages.push(passage);
    }
  }
  return mergedPassages;
}

function areConsecutive(first: Passage, second: Passage): boolean {
  const { book, endChapter, endVerse } = getPassageBounds(first);
  if (second.book !== book) return false;
  if (endVerse === getVerseCount(book, endChapter))
    return second.chapter === endChapter + 1 && second.verse === 1;
  return second.chapter === endChapter && second.verse === endVerse + 1;
}

function getReadingKind(book: number): ReadingKind {
  if (book === PSALMS_BOOK) return 'psalm';
  if (book >= 40 && book <= 43) return 'gospel';
  if (book === 44) return 'acts';
  if (book >= 45 && book <= 58) return 'pauline';
  if (book >= 59 && book <= 65) return 'catholic';
  return book === 66 ? 'revelation' : 'prophecy';
}
