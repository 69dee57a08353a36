import { normalizeSearchText } from '@/lib/search/normalization';
import { type Block, getInlineText } from '@/lib/text/blocks';
import { getParagraphText, type SourceParagraph } from './html';
import { convertRunsToInlines } from './inlines';

/** The source marks a few whole paragraphs as headings. */
const MAX_HEADING_LENGTH = 150;

/** Drops the article's own title, its "see also" lines, and headings that have no text left under them. */
export function convertParagraphsToBlocks(paragraphs: SourceParagraph[]): Block[] {
  return paragraphs
    .filter((paragraph, index) => index > 0 || paragraph.headingLevel === null)
    .filter((paragraph) => hasWords(paragraph) && !isSeeAlsoLine(paragraph))
    .filter((paragraph, index, remaining) => !isEmptySection(paragraph, remaining.slice(index + 1)))
    .map(convertParagraph);
}

function hasWords(paragraph: SourceParagraph): boolean {
  return paragraph.runs.some(({ text, passages }) => /\p{L}/u.test(text) || passages.length > 0);
}

function isSeeAlsoLine(paragraph: SourceParagraph): boolean {
  const openingText = normalizeSearchText(getParagraphText(paragraph).slice(0, 20));
  return (
    /^(انظر|راجع|شاهد ايضا)( |$)/.test(openingText) &&
    paragraph.runs.every((run) => run.passages.length === 0)
  );
}

function isEmptySection({ headingLevel }: SourceParagraph, followingParagraphs: SourceParagraph[]): boolean {
  if (headingLevel === null) return false;
  const nextTextOrSection = followingParagraphs.find(
    (paragraph) => paragraph.headingLevel === null || paragraph.headingLevel <= headingLevel,
  );
  return nextTextOrSection?.headingLevel !== null;
}

function convertParagraph({ headingLevel, runs }: SourceParagraph): Block {
  const content = convertRunsToInlines(runs);
  const text = content.map(getInlineText).join('');
  if (headingLevel === null || text.length > MAX_HEADING_LENGTH) return { type: 'paragraph', content };
  return { type: 'heading', text: text.replace(/ ?:$/, '') };
}
