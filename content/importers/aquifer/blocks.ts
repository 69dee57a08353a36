import { normalizeSearchText } from '@/lib/search/normalization';
import { type Block, getInlineText } from '@/lib/text/blocks';
import { getParagraphText, type SourceParagraph } from './html';
import { convertRunsToInlines } from './inlines';

/** A longer text is prose, even where the source marks it as a heading or it opens with "see". */
const MAX_LINE_LENGTH = 200;

const OUTLINE_TITLE_PATTERN = /^(نظره|معاينه)( عامه)?( تمهيديه)?$/;

/** These words also open real text, as in «شاهد الزور», so a pointer needs a link or one of the longer forms. */
const SEE_PATTERN = /^(انظر|راجع|شاهد) /;
const SEE_ALSO_PATTERN = /^(انظر|راجع|شاهد) (ايضا|مقال|(ال)?ملاحظ)|^انظر( \S+){1,6}$/;

/** Drops the article's own title, its outline, its "see also" lines, and headings with no text left under them. */
export function convertParagraphsToBlocks(paragraphs: SourceParagraph[]): Block[] {
  const bodyParagraphs = removeOutline(paragraphs[0]?.headingLevel ? paragraphs.slice(1) : paragraphs)
    .filter((paragraph) => hasWords(paragraph) && !isSeeAlsoLine(paragraph))
    .filter((paragraph, index, remaining) => !isEmptySection(paragraph, remaining.slice(index + 1)));
  const topHeadingLevel = Math.min(...bodyParagraphs.map((paragraph) => paragraph.headingLevel ?? Infinity));
  return bodyParagraphs.map((paragraph) => convertParagraph(paragraph, topHeadingLevel));
}

/** A long article lists its own headings. The reader's table of contents replaces that list. */
function removeOutline(paragraphs: SourceParagraph[]): SourceParagraph[] {
  const startIndex = paragraphs.findIndex((paragraph) => matchesLine(paragraph, OUTLINE_TITLE_PATTERN));
  const endIndex = paragraphs.findIndex(
    (paragraph, index) => index > startIndex && (paragraph.headingLevel !== null || !isLine(paragraph)),
  );
  const hasOutline = startIndex !== -1 && endIndex > startIndex + 1;
  return hasOutline ? paragraphs.toSpliced(startIndex, endIndex - startIndex) : paragraphs;
}

function isLine(paragraph: SourceParagraph): boolean {
  return getParagraphText(paragraph).length <= MAX_LINE_LENGTH;
}

function matchesLine(paragraph: SourceParagraph, pattern: RegExp): boolean {
  return isLine(paragraph) && pattern.test(normalizeSearchText(getParagraphText(paragraph)));
}

function hasWords(paragraph: SourceParagraph): boolean {
  return paragraph.runs.some(({ text, passages }) => /\p{L}/u.test(text) || passages.length > 0);
}

function isSeeAlsoLine(paragraph: SourceParagraph): boolean {
  if (paragraph.runs.some((run) => run.passages.length > 0)) return false;
  return matchesLine(paragraph, paragraph.linkedIds.length > 0 ? SEE_PATTERN : SEE_ALSO_PATTERN);
}

function isEmptySection({ headingLevel }: SourceParagraph, followingParagraphs: SourceParagraph[]): boolean {
  if (headingLevel === null) return false;
  const nextTextOrSection = followingParagraphs.find(
    (paragraph) => paragraph.headingLevel === null || paragraph.headingLevel <= headingLevel,
  );
  return nextTextOrSection?.headingLevel !== null;
}

function convertParagraph(paragraph: SourceParagraph, topHeadingLevel: number): Block {
  const content = convertRunsToInlines(paragraph.runs);
  if (paragraph.headingLevel === null || !isLine(paragraph)) return { type: 'paragraph', content };

  const text = content.map(getInlineText).join('').replace(/ ?:$/, '');
  return paragraph.headingLevel > topHeadingLevel
    ? { type: 'heading', text, isSubheading: true }
    : { type: 'heading', text };
}
