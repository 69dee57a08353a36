import { getBookName } from '@/lib/bible/books';
import { formatPassageId, type Passage } from '@/lib/bible/passage';
import { parseReference } from '@/lib/bible/reference';
import { formatReference } from '@/lib/bible/referenceFormat';
import type { Inline } from '@/lib/text/blocks';
import { formatLocation } from '../citations';
import type { TextRun } from './html';
import { isVerseWrittenFirst, swapNumberPairs } from './numberOrder';
import { formatArticleText } from './typography';

/** Splits a label into leading punctuation, its words and numbers, and trailing punctuation. */
const LABEL_PATTERN = /^([^\p{L}\p{N}]*)(.*?)([^\p{L}\p{M}\p{N}]*)$/su;

/** Numbers that include a `chapter:verse` pair. */
const LOCATION_PATTERN = /\p{N}[\p{N}\s،–-]*\u200F:[\p{N}\s\u200F:،–-]*(?<=\p{N})/u;

export function convertRunsToInlines(runs: TextRun[]): Inline[] {
  const inlines: Inline[] = [];
  for (const inline of mergeRuns(runs).flatMap(convertRun)) {
    const previousInline = inlines.at(-1);
    if (typeof inline === 'string' && typeof previousInline === 'string') {
      inlines[inlines.length - 1] = (previousInline + inline).replaceAll('  ', ' ');
    } else {
      inlines.push(inline);
    }
  }
  const isVerseFirst = isVerseWrittenFirst(runs);
  return inlines
    .map((inline) => (isVerseFirst && typeof inline === 'string' ? swapNumberPairs(inline) : inline))
    .map(breakAtBullets)
    .map(trimOuterInline)
    .filter((inline) => inline !== '');
}

/** Joins neighbours that have the same target. The source also splits one range into two links at its dash. */
function mergeRuns(runs: TextRun[]): TextRun[] {
  const mergedRuns: TextRun[] = [];
  runs.forEach((run, index) => {
    const previousRun = mergedRuns.at(-1);
    const isSeparator = /^[\s:–-]*$/.test(run.text);
    const continuingRun = isSeparator ? (runs[index + 1] ?? run) : run;
    if (previousRun && getTargetKey(previousRun) === getTargetKey(continuingRun))
      previousRun.text += run.text;
    else mergedRuns.push({ ...run });
  });
  return mergedRuns;
}

function getTargetKey(run: TextRun): string {
  return run.passages.map(formatPassageId).join();
}

function convertRun({ text, passages }: TextRun): Inline[] {
  const formattedText = formatArticleText(text);
  if (passages.length === 0) return [formattedText];

  const [, prefix, label, suffix] = LABEL_PATTERN.exec(formattedText) ?? [];
  return label ? [prefix, ...createLinks(label, passages), suffix] : [formattedText];
}

/** Compares first words only, because the number of a book may be outside the label. */
function namesAnotherBook(label: string, target: Passage): boolean {
  const book = parseReference(label)?.book;
  return book !== undefined && getBookName(book).split(' ')[0] !== getBookName(target.book).split(' ')[0];
}

/** A label may be written `verse:chapter` or name the wrong book, so its targets replace those parts. */
function createLinks(label: string, passages: Passage[]): Inline[] {
  const location = LOCATION_PATTERN.exec(label);
  if (!location) return [{ text: label, passageId: formatPassageId(passages[0]) }];

  const leadingWords = label.slice(0, location.index);
  const links = passages.flatMap((passage, index): Inline[] => {
    const passageId = formatPassageId(passage);
    const numbers = formatLocation(passage);
    if (index > 0) return ['، ', { text: numbers, passageId }];
    const text = namesAnotherBook(label, passage) ? formatReference(passage) : leadingWords + numbers;
    return [{ text, passageId }];
  });
  return [...links, label.slice(location.index + location[0].length)];
}

/** A study note separates its points with bullets inside one paragraph. */
function breakAtBullets(inline: Inline): Inline {
  return typeof inline === 'string' ? inline.replace(/ ?• ?/g, '\n• ') : inline;
}

function trimOuterInline(inline: Inline, index: number, inlines: Inline[]): Inline {
  if (typeof inline !== 'string') return inline;
  const text = index === 0 ? inline.trimStart() : inline;
  return index === inlines.length - 1 ? text.trimEnd() : text;
}
