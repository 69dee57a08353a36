import { getBookName } from '@/lib/bible/books';
import { formatPassageId, parsePassageIdOrThrow, type Passage } from '@/lib/bible/passage';
import { parseReference } from '@/lib/bible/reference';
import { formatReference } from '@/lib/bible/referenceFormat';
import { removeDiacritics } from '@/lib/search/normalization';
import type { Inline, VerseLink } from '@/lib/text/blocks';

/** The books to which a location without a book name can belong. */
type BookContext = { previousBook?: number; ownBook?: number };

type Citation = { leadingText: string; link: VerseLink };

/** Captures `chapter:verse` with an optional range end, in text from `formatArticleText`. */
const LOCATION_CAPTURE = /(\p{N}+\u200F:\p{N}+(?: ?[–-] ?\p{N}+(?:\u200F:\p{N}+)?)?)/u;

/** What separates the locations of one book, such as «، ٢٣؛ ». */
const LIST_SEPARATOR_PATTERN = /^[\s\p{N}؛،و–-]+$/u;

const PARENTHESIS_START_PATTERN = /\((?:انظر |راجع |قارن )?$/;

/** A name spans no punctuation, and in prose «في» is the preposition, not Philippians. */
const NOT_BOOK_NAME_PATTERN = /[^\p{L}\p{M}\p{N} ]|^في ?$/u;

/** Precedes the name of one of our books in the title of another work, as in «٤ عزرا» and «وصية يهوذا». */
const OTHER_WORK_PATTERN = /(?:\p{N}|وصية|عهد|رؤيا|صعود|استشهاد|صلاة|ترجوم|تفسير|مدراش) ?$/u;

/** «رسالة يوحنا الرسول الأولى» has the most. */
const MAX_BOOK_NAME_WORD_COUNT = 4;

/** Formats a reference without its book name. */
export function formatLocation(passage: Passage): string {
  return formatReference(passage).replace(/^\P{N}+/u, '');
}

/**
 * Links each reference in the plain text of `inlines` that names existing verses.
 * A location that opens a parenthesis belongs to `ownBook`, the book that the text is about.
 */
export function linkCitations(inlines: Inline[], ownBook?: number): Inline[] {
  const linkedInlines: Inline[] = [];
  for (const inline of inlines) {
    if (typeof inline !== 'string') {
      linkedInlines.push(inline);
      continue;
    }
    const parts = inline.split(LOCATION_CAPTURE);
    let plainText = parts[0];
    for (let index = 1; index < parts.length; index += 2) {
      const [location, followingText] = parts.slice(index, index + 2);
      const previousBook = getLinkedBook(linkedInlines.at(-1));
      const citation = findCitation(plainText, location, { previousBook, ownBook });
      if (citation) linkedInlines.push(citation.leadingText, citation.link);
      plainText = citation ? followingText : plainText + location + followingText;
    }
    linkedInlines.push(plainText);
  }
  return linkedInlines.filter((inline) => inline !== '');
}

function getLinkedBook(inline?: Inline): number | undefined {
  return typeof inline === 'object' ? parsePassageIdOrThrow(inline.passageId).book : undefined;
}

function findCitation(text: string, location: string, context: BookContext): Citation | null {
  const book = findImpliedBook(text, context);
  if (!book) return findNamedCitation(text, location);
  const passage = parseReference(`${getBookName(book)} ${location}`);
  return passage && { leadingText: text, link: createLink(formatLocation(passage), passage) };
}

function findImpliedBook(text: string, { previousBook, ownBook }: BookContext): number | undefined {
  if (LIST_SEPARATOR_PATTERN.test(text)) return previousBook;
  return PARENTHESIS_START_PATTERN.test(text) ? ownBook : undefined;
}

/** Finds the longest book name that ends `text`. */
function findNamedCitation(text: string, location: string): Citation | null {
  const words = [...text.matchAll(/[\p{L}\p{M}\p{N}]+/gu)].slice(-MAX_BOOK_NAME_WORD_COUNT);
  for (const { 0: word, index } of words) {
    const startIndex = word.startsWith('و') ? index + 1 : index;
    const leadingText = text.slice(0, startIndex);
    const bookName = text.slice(startIndex);
    if (NOT_BOOK_NAME_PATTERN.test(bookName) || OTHER_WORK_PATTERN.test(removeDiacritics(leadingText)))
      continue;
    const passage = parseReference(bookName + location);
    if (passage) return { leadingText, link: createLink(formatReference(passage), passage) };
  }
  return null;
}

function createLink(text: string, passage: Passage): VerseLink {
  return { text, passageId: formatPassageId(passage) };
}
