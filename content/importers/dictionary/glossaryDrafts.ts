import { parsePassageIdOrThrow } from '@/lib/bible/passage';
import { formatReference } from '@/lib/bible/referenceFormat';
import type { Block } from '@/lib/text/blocks';
import { readPassageText } from '@/repository/verses';
import type { PackReader } from '@/services/packReader';
import churchTerms from '../../data/glossary/churchTerms.json';
import vanDyckWords from '../../data/glossary/vanDyckWords.json';
import { convertDescriptionToBlocks } from '../acai/descriptions';
import type { Draft } from './records';

export async function readGlossaryDrafts(packReader: PackReader): Promise<Draft[]> {
  const drafts: Draft[] = [];
  for (const { title, definition, aliases = [] } of churchTerms.entries) {
    drafts.push({
      source: 'churchTerms',
      title,
      blocks: convertDescriptionToBlocks(definition),
      linkedTitles: [],
    });
    for (const alias of aliases)
      drafts.push({ source: 'churchTerms', title: alias, blocks: [], linkedTitles: [title] });
  }
  for (const { title, definition, passageId } of vanDyckWords.entries) {
    const blocks = [...convertDescriptionToBlocks(definition), await quoteVerse(packReader, passageId)];
    drafts.push({ source: 'vanDyckWords', title, blocks, linkedTitles: [] });
  }
  return drafts;
}

async function quoteVerse(packReader: PackReader, passageId: string): Promise<Block> {
  const passage = parsePassageIdOrThrow(passageId);
  // A verse may open a quotation that a later verse closes.
  const text = (await readPassageText(packReader, passage)).replace(/[«»]/g, '').replace(/[.،:\s]+$/, '');
  return { type: 'paragraph', content: [`«${text}» (`, { text: formatReference(passage), passageId }, ').'] };
}
