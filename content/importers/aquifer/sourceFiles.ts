import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Passage } from '@/lib/bible/passage';
import { parseNumericRange } from './linkTargets';
import { formatArticleText } from './typography';

export type ArticleHeader = {
  /** The Arabic `content_id`, which `metadata.json` and the exclusion list use. */
  id: string;
  /** The id by which other articles of the source link to this one. */
  referenceId: string;
  title: string;
  /** The passages that the source associates with the article. */
  passages: Passage[];
};

type ArticleRecord = {
  content_id: number | string;
  reference_id: number;
  title: string;
  /** The verses of a study note, as `BBCCCVVV` or a range of two. In other sources, a sort key. */
  index_reference: string;
  content: string;
  associations: { passage: { start_ref: string; end_ref: string }[] };
};

export function readSourceArticles(sourceDirectory: string): (ArticleHeader & { html: string })[] {
  const jsonDirectory = path.join(sourceDirectory, 'arb', 'json');
  return readdirSync(jsonDirectory)
    .sort()
    .flatMap((fileName): ArticleRecord[] =>
      JSON.parse(readFileSync(path.join(jsonDirectory, fileName), 'utf8')),
    )
    .map((record) => ({
      id: String(record.content_id),
      referenceId: String(record.reference_id),
      title: formatArticleText(record.title).trim(),
      passages: listPassages(record),
      html: record.content,
    }));
}

/** The association of a note on a long section has only a part of it, so the note's own range comes first. */
function listPassages({ index_reference: indexReference, associations }: ArticleRecord): Passage[] {
  const rangeMatch = /^(\d{8})-(\d{8})$/.exec(indexReference);
  const notePassage = rangeMatch && parseNumericRange(rangeMatch[1], rangeMatch[2]);
  if (notePassage) return [notePassage];
  return associations.passage.flatMap((range) => parseNumericRange(range.start_ref, range.end_ref) ?? []);
}
