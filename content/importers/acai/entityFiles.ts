import { formatPassageId } from '@/lib/bible/passage';
import {
  ENTITY_INDEX_FILE_NAME,
  ENTITY_SEARCH_FILE_NAME,
  type EntityDetail,
  type EntityIndexFile,
  type EntitySearchFile,
  getDetailFileName,
  MENTION_FILE_NAME,
  type MentionFile,
} from '@/lib/entities/entityPack';
import { buildSearchCorpus } from '@/lib/search/corpus';
import { normalizeSearchText } from '@/lib/search/normalization';
import type { SourceId } from '../../sourceCatalog';
import { selectArticleSection } from './articleSections';
import { convertDescriptionToBlocks } from './descriptions';
import { readArticlesByEnglishId } from './dictionaryArticles';
import type { AcaiEntity } from './entities';
import { qualifyNamesakes } from './namesakes';
import type { SourceContext } from './records';

export const ENTITY_SOURCE_IDS: SourceId[] = ['acai', 'versification', 'bibleDictionary'];

/** An entity with the fields that its pack adds to the index and to the details. */
export type PackEntity = AcaiEntity & { summaryFields?: object; detailFields?: object };

/** Returns the files that the `people` and `places` packs have in common. */
export function buildEntityFiles(
  context: SourceContext,
  packEntities: PackEntity[],
): Record<string, unknown> {
  const entities = qualifyNamesakes(packEntities).sort(
    (first, second) => second.verses.length - first.verses.length,
  );
  return {
    [ENTITY_INDEX_FILE_NAME]: buildIndexFile(entities),
    [ENTITY_SEARCH_FILE_NAME]: buildSearchFile(entities),
    [MENTION_FILE_NAME]: buildMentionFile(entities),
    ...buildDetailFiles(context, entities),
  };
}

function buildIndexFile(entities: PackEntity[]): EntityIndexFile {
  return {
    entities: entities.map(({ id, name, qualifier, verses, summaryFields }) => ({
      id,
      name,
      qualifier,
      verseCount: verses.length,
      ...summaryFields,
    })),
  };
}

function buildSearchFile(entities: PackEntity[]): EntitySearchFile {
  const normalizedNames = entities.map(({ name }) => normalizeSearchText(name));
  const collator = new Intl.Collator('ar');
  return {
    normalizedNames,
    alphabeticalIndexes: [...entities.keys()].sort((first, second) =>
      collator.compare(normalizedNames[first], normalizedNames[second]),
    ),
    corpus: buildSearchCorpus(
      entities.map(({ name, qualifier, aliases }) => [...new Set([name, qualifier, ...aliases])].join(' ')),
    ),
  };
}

function buildMentionFile(entities: PackEntity[]): MentionFile {
  const mentions: MentionFile = {};
  entities.forEach(({ verses }, index) => {
    for (const verseId of verses.map(formatPassageId)) (mentions[verseId] ??= []).push(index);
  });
  return mentions;
}

function buildDetailFiles(
  context: SourceContext,
  entities: PackEntity[],
): Record<string, Record<string, EntityDetail>> {
  const articlesById = readArticlesByEnglishId(context);
  const files: Record<string, Record<string, EntityDetail>> = {};
  entities.forEach(({ id, vocalizedName, description, articleIds, verses, detailFields }, index) => {
    const articles = articleIds.map((articleId) => articlesById.get(articleId) ?? []);
    (files[getDetailFileName(index)] ??= {})[id] = {
      vocalizedName,
      description: convertDescriptionToBlocks(description),
      article: selectArticleSection(articles, verses),
      verseIds: verses.map(formatPassageId),
      ...detailFields,
    };
  });
  return files;
}
