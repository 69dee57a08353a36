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
  /** The title, or a note's first verse, for whoever reviews the list. */
  article: z.string(),
  topic: z.enum([
    'stMary',
    'eucharist',
    'baptism',
    'priesthood',
    'intercession',
    'canon',
    'christology',
    'salvation',
    'millennium',
    'untranslated',
  ]),
  /** Counts the article's `p` and heading elements from 0. Without it, the whole article is excluded. */
  paragraphIndexes: z.array(z.int().nonnegative()).nonempty().optional(),
  reason: z.string().nonempty(),
});

export type Exclusion = z.infer<typeof exclusionSchema>;

/** Each source's exclusions by article id. */
export const EXCLUSIONS = z
  .record(z.enum(ARTICLE_SOURCE_IDS), z.record(z.string(), exclusionSchema))
  .parse(exclusionsJson.sources);
