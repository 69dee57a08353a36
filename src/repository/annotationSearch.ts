import type { Annotation } from '@/lib/bible/annotations';
import { BIBLE_CORPUS_FILE_NAME } from '@/lib/bible/biblePack';
import { findBooksByName } from '@/lib/bible/bookLookup';
import {
  containsVerse,
  formatPassageId,
  listVerseLocations,
  parsePassageIdOrThrow,
  type VerseLocation,
} from '@/lib/bible/passage';
import { parseReference } from '@/lib/bible/reference';
import { getVerseLocation } from '@/lib/bible/verseIndex';
import { type SearchCorpus, searchCorpus } from '@/lib/search/corpus';
import { normalizeSearchText } from '@/lib/search/normalization';
import { containsTerm, parseSearchQuery } from '@/lib/search/query';
import type { PackReader } from '@/services/packReader';

/** Annotations are immutable, so each note is normalized once and not on every keystroke. */
const normalizedBodies = new WeakMap<Annotation, string>();

function getNormalizedBody(annotation: Annotation): string {
  const body =
    normalizedBodies.get(annotation) ??
    ` ${normalizeSearchText('body' in annotation ? annotation.body : '')}`;
  normalizedBodies.set(annotation, body);
  return body;
}

function listAnnotatedVerses({ ref }: Annotation): VerseLocation[] {
  return listVerseLocations(parsePassageIdOrThrow(ref));
}

/** Returns a predicate that matches an annotation by reference, book name, verse text or note text. */
export async function createAnnotationMatcher(
  packReader: PackReader,
  query: string,
): Promise<(annotation: Annotation) => boolean> {
  const passage = parseReference(query);
  if (passage)
    return (annotation) => listAnnotatedVerses(annotation).some((verse) => containsVerse(passage, verse));

  const parsedQuery = parseSearchQuery(query);
  const corpus = await packReader.readJson<SearchCorpus>('bible', BIBLE_CORPUS_FILE_NAME);
  const verseIds = new Set(searchCorpus(corpus, parsedQuery).map(getVerseLocation).map(formatPassageId));
  const books = findBooksByName(query);

  return (annotation) =>
    parsedQuery.terms.every((term) => containsTerm(getNormalizedBody(annotation), term)) ||
    listAnnotatedVerses(annotation).some(
      (verse) => books.includes(verse.book) || verseIds.has(formatPassageId(verse)),
    );
}
