import type { PackImporter } from '../../packImporter';
import { readAcaiDrafts } from './acaiDrafts';
import { readArticleDrafts } from './articleDrafts';
import { readGlossaryDrafts } from './glossaryDrafts';
import { buildDictionaryPack } from './packFiles';
import { mergeDrafts } from './records';

export const importer: PackImporter = {
  sourceIds: ['bibleDictionary', 'keyTerms', 'translationWords', 'acai'],
  packDependencies: ['bible'],
  async buildPack(context) {
    // An entry shows its definitions in this order.
    const drafts = [
      ...(await readGlossaryDrafts(context.packReader)),
      ...readArticleDrafts(context, 'keyTerms'),
      ...readArticleDrafts(context, 'bibleDictionary'),
      ...readArticleDrafts(context, 'translationWords'),
      ...readAcaiDrafts(context),
    ];
    return buildDictionaryPack(mergeDrafts(drafts));
  },
};
