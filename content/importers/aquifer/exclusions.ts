import { z } from 'zod';
import exclusionsJson from '../../data/articles/exclusions.json';

export const ARTICLE_SOURCE_IDS = [
  'studyNotes',
  'bibleDictionary',
  'translationWords',
  'keyTerms',
  'bookIntroductions',
  'themes',
  'profiles',
  'bibleStories',
] as const;

export type ArticleSourceId = (typeof ARTICLE_SOURCE_IDS)[number];

const exclusionSchema = z.strictObject({
  /** Counts the article's `p` and heading elements from 0. Without it, the whole article is excluded. */
  paragraphIndexes: z.array(z.int().nonnegative()).nonempty().optional(),
  reason: z.string().nonempty(),
});

type Exclusion = z.infer<typeof exclusionSchema>;

/** Each source's exclusions by article id. */
export const EXCLUSIONS = z
  .record(z.enum(ARTICLE_SOURCE_IDS), z.record(z.string(), exclusionSchema))
  .parse(exclusionsJson.sources);

export function findExclusion(sourceId: ArticleSourceId, articleId: string): Exclusion | undefined {
  return EXCLUSIONS[sourceId][articleId];
}
