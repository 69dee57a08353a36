import { removeDiacritics } from '@/lib/search/normalization';
import { type Block, getBlockText } from '@/lib/text/blocks';

const MAX_SUMMARY_LENGTH = 90;

/** Returns the opening words of a text, for a row of a list. */
export function summarizeBlocks(blocks: Block[]): string {
  const firstParagraph = blocks.find((block) => block.type === 'paragraph');
  const text = firstParagraph
    ? removeDiacritics(getBlockText(firstParagraph)).replace(/^(•|١ ?[.-]) ?/, '')
    : '';
  if (text.length <= MAX_SUMMARY_LENGTH) return text;
  return `${text.slice(0, text.lastIndexOf(' ', MAX_SUMMARY_LENGTH))}…`;
}
