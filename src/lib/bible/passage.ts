import { getVerseCount } from './books';

/** Without `verse`, whole chapters. `endVerse` belongs to `endChapter` when that is set. */
export type Passage = {
  book: number;
  chapter: number;
  verse?: number;
  endChapter?: number;
  endVerse?: number;
};

export type PassageBounds = Required<Passage>;

export type VerseLocation = { book: number; chapter: number; verse: number };

const PASSAGE_ID_PATTERN = /^(\d+)\.(\d+)(?:\.(\d+))?(?:-(\d+)(?:\.(\d+))?)?$/;

/** Returns the shortest equivalent passage: an end that equals the start is omitted. */
export function createPassage({ book, chapter, verse, endChapter = chapter, endVerse }: Passage): Passage {
  const passage: Passage = { book, chapter };
  if (verse !== undefined) passage.verse = verse;
  if (endChapter !== chapter) passage.endChapter = endChapter;
  if (endVerse !== undefined && (endChapter !== chapter || endVerse !== verse)) passage.endVerse = endVerse;
  return passage;
}

/**
 * Reads the numbers of `start-end` notation, where each side is `[chapter]` or `[chapter, verse]`.
 * A single end number is a verse when the start has one, and otherwise a chapter.
 */
export function createPassageFromRange(book: number, start: number[], end: number[]): Passage {
  const [chapter, verse] = start;
  if (end.length === 2) {
    return createPassage({ book, chapter, verse: verse ?? 1, endChapter: end[0], endVerse: end[1] });
  }
  if (start.length === 2) return createPassage({ book, chapter, verse, endVerse: end[0] });
  return createPassage({ book, chapter, endChapter: end[0] });
}

export function getPassageBounds(passage: Passage): PassageBounds {
  const { book, chapter, verse, endChapter = chapter } = passage;
  const isSingleVerse = verse !== undefined && endChapter === chapter;
  const endVerse = passage.endVerse ?? (isSingleVerse ? verse : getVerseCount(book, endChapter));
  return { book, chapter, verse: verse ?? 1, endChapter, endVerse };
}

export function getFirstVerse({ book, chapter, verse = 1 }: Passage): VerseLocation {
  return { book, chapter, verse };
}

export function isValidPassage(passage: Passage): boolean {
  const { book, chapter, verse, endChapter, endVerse } = getPassageBounds(passage);
  const startExists = verse >= 1 && verse <= getVerseCount(book, chapter);
  const endExists = endVerse >= 1 && endVerse <= getVerseCount(book, endChapter);
  const isAscending = endChapter > chapter || (endChapter === chapter && endVerse >= verse);
  return startExists && endExists && isAscending;
}

export function containsVerse(passage: Passage, location: VerseLocation): boolean {
  const { book, chapter, verse, endChapter, endVerse } = getPassageBounds(passage);
  if (location.book !== book || location.chapter < chapter || location.chapter > endChapter) return false;
  if (location.chapter === chapter && location.verse < verse) return false;
  return location.chapter < endChapter || location.verse <= endVerse;
}

export function listVerseLocations(passage: Passage): VerseLocation[] {
  const bounds = getPassageBounds(passage);
  const locations: VerseLocation[] = [];
  for (let chapter = bounds.chapter; chapter <= bounds.endChapter; chapter++) {
    const firstVerse = chapter === bounds.chapter ? bounds.verse : 1;
    const lastVerse = chapter === bounds.endChapter ? bounds.endVerse : getVerseCount(bounds.book, chapter);
    for (let verse = firstVerse; verse <= lastVerse; verse++) {
      locations.push({ book: bounds.book, chapter, verse });
    }
  }
  return locations;
}

/** The form of a passage in packs, stored data and links: `43.3`, `43.3.16-18` or `2.4.19-6.13`. */
export function formatPassageId(passage: Passage): string {
  const { book, chapter, verse, endChapter, endVerse } = createPassage(passage);
  const start = [book, chapter, verse].filter((part) => part !== undefined).join('.');
  const end = [endChapter, endVerse].filter((part) => part !== undefined).join('.');
  return end ? `${start}-${end}` : start;
}

/** Returns null for a malformed id and for verses that do not exist. */
export function parsePassageId(passageId: string): Passage | null {
  const match = PASSAGE_ID_PATTERN.exec(passageId);
  if (!match) return null;

  const start = match.slice(2, 4).filter(Boolean).map(Number);
  const end = match.slice(4, 6).filter(Boolean).map(Number);
  const passage = createPassageFromRange(Number(match[1]), start, end);
  return isValidPassage(passage) ? passage : null;
}

export function parsePassageIdOrThrow(passageId: string): Passage {
  const passage = parsePassageId(passageId);
  if (!passage) throw new RangeError(`passageId must identify existing verses, received "${passageId}"`);
  return passage;
}
