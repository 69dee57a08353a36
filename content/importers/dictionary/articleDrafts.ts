import type { Block, Inline } from '@/lib/text/blocks';
import corrections from '../../data/dictionary/corrections.json';
import type { ImportContext } from '../../packImporter';
import { convertDescriptionToBlocks } from '../acai/descriptions';
import { readArticles } from '../aquifer';
import type { Draft } from './records';
import { formatEntryTitle } from './titles';

const CORRECTED_TITLES: Partial<Record<string, string>> = corrections.titlesByArticleId;

/** Animals, birds and plants. Each of their sections defines one species. */
const COLLECTION_ARTICLE_IDS = ['124471', '331748', '124559'];

export function readArticleDrafts(
  context: ImportContext,
  source: 'bibleDictionary' | 'keyTerms' | 'translationWords',
): Draft[] {
  const articles = readArticles(context, source).map((article) => ({
    ...article,
    title: CORRECTED_TITLES[article.id] ?? formatEntryTitle(article.title),
  }));
  const titlesByLinkedId = new Map(
    articles.map(({ id, referenceId, title }) => [source === 'bibleDictionary' ? referenceId : id, title]),
  );

  return articles.flatMap(({ id, title, blocks, linkedIds }) => {
    const linkedTitles = linkedIds.flatMap((linkedId) => titlesByLinkedId.get(linkedId) ?? []);
    const draft = { source, title, blocks: blocks.map(linkPlainReferences), linkedTitles };
    return COLLECTION_ARTICLE_IDS.includes(id) ? splitCollection(draft) : draft;
  });
}

/** Unlike the study notes, the dictionaries write `chapter:verse`, so a reference without a target can be read. */
function linkPlainReferences(block: Block): Block {
  if (block.type !== 'paragraph') return block;
  const content = block.content.flatMap((inline): Inline[] => {
    if (typeof inline !== 'string' || !inline.includes('\u200F:')) return [inline];
    return convertDescriptionToBlocks(inline.replaceAll('\u200F', '')).flatMap((linkedBlock) =>
      linkedBlock.type === 'paragraph' ? linkedBlock.content : [],
    );
  });
  return { ...block, content };
}

/** Returns the introduction, which links to each species, and then the species. */
function splitCollection(collection: Draft): Draft[] {
  const hasSubheadings = collection.blocks.some((block) => block.type === 'heading' && block.isSubheading);
  const introductionBlocks: Block[] = [];
  const sections: Draft[] = [];
  for (const block of collection.blocks) {
    if (block.type !== 'heading') {
      (sections.at(-1)?.blocks ?? introductionBlocks).push(block);
    } else if (block.isSubheading || !hasSubheadings) {
      const titleWithoutLatinName = block.text.replace(/ ?\(? ?[A-Za-z].*/, '');
      sections.push({
        ...collection,
        title: formatEntryTitle(titleWithoutLatinName),
        blocks: [],
        linkedTitles: [collection.title],
      });
    }
  }
  return [
    { ...collection, blocks: introductionBlocks, linkedTitles: sections.map(({ title }) => title) },
    ...sections,
  ];
}
