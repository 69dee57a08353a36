import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Block } from '@/lib/text/blocks';
import { readArticles } from '../aquifer';
import type { SourceContext } from './records';

type DictionaryMetadata = {
  article_metadata: Record<string, { localizations?: { eng?: { content_id: number | string } } }>;
};

/** Returns the dictionary's Arabic articles by their English content id, which is how ACAI links to them. */
export function readArticlesByEnglishId(context: SourceContext): Map<string, Block[]> {
  const metadataPath = path.join(context.getSourceDirectory('bibleDictionary'), 'arb', 'metadata.json');
  const metadata: DictionaryMetadata = JSON.parse(readFileSync(metadataPath, 'utf8'));
  return new Map(
    readArticles(context, 'bibleDictionary').flatMap(({ id, blocks }) => {
      const englishId = metadata.article_metadata[id].localizations?.eng?.content_id;
      return englishId ? [[String(englishId), blocks] as const] : [];
    }),
  );
}
