import type { Block } from '@/lib/text/blocks';

/** For a text that the app shows under a heading of its own. */
export function demoteHeadings(blocks: Block[]): Block[] {
  return blocks.map((block) => (block.type === 'heading' ? { ...block, isSubheading: true } : block));
}
