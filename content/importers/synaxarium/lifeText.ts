import { parse } from 'node-html-parser';
import { formatPassageId } from '@/lib/bible/passage';
import { parseReference } from '@/lib/bible/reference';
import { formatReference } from '@/lib/bible/referenceFormat';
import type { Block, Inline } from '@/lib/text/blocks';
import { formatArticleText } from '../aquifer/typography';

/** Captures the inside of parentheses that hold `chapter:verse`. */
const CITATION_CAPTURE = /(?<=\()([^()]*\d ?: ?\d[^()]*)(?=\))/;

/** The source spells the commonest word of its titles in three ways. */
export function formatLifeText(text: string): string {
  return formatArticleText(text).replace(/[أإ]ستش(?=ها?د)/g, 'استش');
}

export function convertLifeToBlocks(html: string): Block[] {
  const paragraphs = parse(html)
    .querySelectorAll('p')
    .map(({ text }) => text.trim());
  return paragraphs
    .filter(Boolean)
    .map((text) => ({ type: 'paragraph', content: linkCitations(formatQuotations(text)) }));
}

/** Leaves a paragraph with an unpaired mark as it is, because the opening marks cannot be identified. */
function formatQuotations(text: string): string {
  const markCount = text.match(/["“”]/g)?.length ?? 0;
  return markCount % 2 === 0 ? text.replace(/["“”]\s*(.*?)\s*["“”]/g, '«$1»') : text;
}

function linkCitations(text: string): Inline[] {
  return text.split(CITATION_CAPTURE).map((part, index) => {
    const isCitation = index % 2 === 1;
    const passage = isCitation && parseReference(part);
    return passage
      ? { text: formatReference(passage), passageId: formatPassageId(passage) }
      : formatLifeText(part);
  });
}
