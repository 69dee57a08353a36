import { readFileSync } from 'node:fs';
import path from 'node:path';
import { findBookByUsfmCode, getVerseCount } from '@/lib/bible/books';
import { formatPassageId, type VerseLocation } from '@/lib/bible/passage';
import type { SourceContext } from './records';

/** Maps a range in the Van Dyck numbering, such as `MAL 4:1-6`, to the Hebrew or Greek one. */
type RangeMapping = Record<string, string>;

export type VerseConverter = (reference: string) => VerseLocation;

const MAPPING_PATH = 'versification-mappings/standard-mappings/eng.json';
const RANGE_PATTERN = /^(\w+) (\d+):(\d+)(?:-(\d+))?$/;

/** The differences between Van Dyck and the Greek text that the English mapping lacks. */
const GREEK_RANGES: RangeMapping = { '2CO 13:14': '2CO 13:13', 'REV 13:1': 'REV 12:18' };

export function loadVerseConverter(context: SourceContext): VerseConverter {
  const mappingPath = path.join(context.getSourceDirectory('versification'), MAPPING_PATH);
  const { mappedVerses }: { mappedVerses: RangeMapping } = JSON.parse(readFileSync(mappingPath, 'utf8'));
  return createVerseConverter({ ...mappedVerses, ...GREEK_RANGES });
}

/** Returns a function that converts a `BBCCCVVV` reference to the Van Dyck numbering. */
export function createVerseConverter(mapping: RangeMapping): VerseConverter {
  const locationsByOriginalId = new Map<string, VerseLocation>();
  for (const [range, originalRange] of Object.entries(mapping)) {
    const originalLocations = listRangeLocations(originalRange);
    listRangeLocations(range).forEach((location, index) => {
      // Verse 0 is a psalm's title, which belongs to verse 1 here.
      const verse = Math.max(location.verse, 1);
      if (originalLocations[index])
        locationsByOriginalId.set(formatPassageId(originalLocations[index]), { ...location, verse });
    });
  }

  return (reference) => {
    const [book, chapter, verse] = [reference.slice(0, 2), reference.slice(2, 5), reference.slice(5)].map(
      Number,
    );
    const location = locationsByOriginalId.get(formatPassageId({ book, chapter, verse })) ?? {
      book,
      chapter,
      verse,
    };
    if (location.verse > getVerseCount(location.book, location.chapter)) {
      throw new RangeError(`reference must identify an existing verse, received "${reference}"`);
    }
    return location;
  };
}

/** Returns nothing for a book that this Bible lacks. */
function listRangeLocations(range: string): VerseLocation[] {
  const [, usfmCode, chapter, firstVerse, lastVerse = firstVerse] = RANGE_PATTERN.exec(range) ?? [];
  const book = findBookByUsfmCode(usfmCode);
  if (!book) return [];
  return Array.from({ length: Number(lastVerse) - Number(firstVerse) + 1 }, (_, index) => ({
    book,
    chapter: Number(chapter),
    verse: Number(firstVerse) + index,
  }));
}
