import { convertToCopticDate, type CopticMonthDay } from '@/lib/calendar/copticDate';
import type { IsoDate } from '@/lib/dates/isoDate';
import { searchCorpus } from '@/lib/search/corpus';
import { type ParsedQuery, parseSearchQuery } from '@/lib/search/query';
import {
  getLivesFileName,
  getTitlesFileName,
  type Saint,
  SAINT_SEARCH_FILE_NAME,
  type SaintLife,
  type SaintSearchFile,
} from '@/lib/synaxarium/synaxariumPack';
import type { Block } from '@/lib/text/blocks';
import type { PackReader } from '@/services/packReader';

export type SaintMatch = { saint: Saint; isTitleMatch: boolean };

export type SaintSearchResult = { parsedQuery: ParsedQuery; matches: SaintMatch[] };

/** Reads titles only. Every day has at least one. */
export async function loadSaints(packReader: PackReader, isoDate: IsoDate): Promise<Saint[]> {
  const { month, day } = convertToCopticDate(isoDate);
  const saints = await packReader.readJson<Saint[]>('synaxarium', getTitlesFileName(month));
  return saints.filter((saint) => saint.day === day);
}

export async function loadLives(
  packReader: PackReader,
  { month, day }: CopticMonthDay,
): Promise<SaintLife[]> {
  const lives = await packReader.readJson<SaintLife[]>('synaxarium', getLivesFileName(month));
  return lives.filter((life) => life.day === day);
}

/** Returns null for an unknown id. `nextSaint` is the next one of the same day. */
export async function loadSaintLife(
  packReader: PackReader,
  saintId: string,
): Promise<(SaintLife & { nextSaint?: Saint }) | null> {
  const [month, day] = saintId.split('-').map(Number);
  const lives = await loadLives(packReader, { month, day });
  const index = lives.findIndex(({ id }) => id === saintId);
  return index === -1 ? null : { ...lives[index], nextSaint: lives.at(index + 1) };
}

/** Returns every life of the day, each under its title as a subheading. */
export async function loadSynaxariumBlocks(packReader: PackReader, isoDate: IsoDate): Promise<Block[]> {
  const lives = await loadLives(packReader, convertToCopticDate(isoDate));
  return lives.flatMap(({ title, blocks }): Block[] => [
    { type: 'heading', text: title, isSubheading: true },
    ...blocks,
  ]);
}

/** Matches in titles come before matches in the lives. */
export async function searchSaints(packReader: PackReader, query: string): Promise<SaintSearchResult> {
  const parsedQuery = parseSearchQuery(query);
  const file = await packReader.readJson<SaintSearchFile>('synaxarium', SAINT_SEARCH_FILE_NAME);
  const titleIndexes = searchCorpus(file.titleCorpus, parsedQuery);
  const indexes = [...new Set([...titleIndexes, ...searchCorpus(file.lifeCorpus, parsedQuery)])];
  const matches = indexes.map((index, rank) => ({
    saint: file.saints[index],
    isTitleMatch: rank < titleIndexes.length,
  }));
  return { parsedQuery, matches };
}
