import type { CopticMonthDay } from '../calendar/copticDate';
import { buildSearchCorpus, type SearchCorpus } from '../search/corpus';
import { type Block, getBlockText } from '../text/blocks';

/** One commemoration of the Synaxarium. `id` is `month-day-order`, such as `5-22-1`. */
export type Saint = CopticMonthDay & { id: string; title: string };

export type SaintLife = Saint & { blocks: Block[] };

/** Both corpora have one document for each of `saints`. */
export type SaintSearchFile = { saints: Saint[]; titleCorpus: SearchCorpus; lifeCorpus: SearchCorpus };

export const SAINT_SEARCH_FILE_NAME = 'search';

/** The file holds `Saint[]`. */
export function getTitlesFileName(month: number): string {
  return `titles_${month}`;
}

/** The file holds `SaintLife[]`. */
export function getLivesFileName(month: number): string {
  return `lives_${month}`;
}

export function buildSynaxariumPackFiles(lives: SaintLife[]): Record<string, unknown> {
  const saints = lives.map(({ id, month, day, title }) => ({ id, month, day, title }));
  const searchFile: SaintSearchFile = {
    saints,
    titleCorpus: buildSearchCorpus(lives.map(({ title }) => title)),
    lifeCorpus: buildSearchCorpus(
      lives.map(({ title, blocks }) => [title, ...blocks.map(getBlockText)].join(' ')),
    ),
  };

  const files: Record<string, unknown> = { [SAINT_SEARCH_FILE_NAME]: searchFile };
  for (const month of new Set(lives.map((life) => life.month))) {
    files[getTitlesFileName(month)] = saints.filter((saint) => saint.month === month);
    files[getLivesFileName(month)] = lives.filter((life) => life.month === month);
  }
  return files;
}
