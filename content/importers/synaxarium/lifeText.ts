import { parse } from 'node-html-parser';
import type { Block } from '@/lib/text/blocks';
import { formatArticleText } from '../aquifer/typography';
import { linkCitations } from '../citations';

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
    .map((text) => ({ type: 'paragraph', content: linkCitations([formatLifeText(formatQuotations(text))]) }));
}

/** Leaves a paragraph with an unpaired mark as it is, because the opening marks cannot be identified. */
function formatQuotations(text: string): string {
  const markCount = text.match(/["“”]/g)?.length ?? 0;
  return markCount % 2 === 0 ? text.replace(/["“”]\s*(.*?)\s*["“”]/g, '«$1»') : text;
}
