import type { Block } from '@/lib/text/blocks';

export type ContentsEntry = { title: string; blockIndex: number; isSubheading: boolean };

export function listContents(blocks: Block[]): ContentsEntry[] {
  const entries: ContentsEntry[] = [];
  blocks.forEach((block, blockIndex) => {
    if (block.type !== 'heading') return;
    entries.push({ title: block.text, blockIndex, isSubheading: block.isSubheading ?? false });
  });
  return entries;
}

/** Returns the last heading at or before `blockIndex`. */
export function findCurrentEntry(entries: ContentsEntry[], blockIndex: number): ContentsEntry | undefined {
  return entries.findLast((entry) => entry.blockIndex <= blockIndex);
}
