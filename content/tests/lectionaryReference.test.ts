import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { findGospel } from '@/lib/lectionary/readings';
import { loadReadings } from '@/repository/lectionary';
import { MIRROR_DIRECTORY } from '../paths';
import { packReader } from './builtPacks';

const REFERENCE_PATH = path.join(MIRROR_DIRECTORY, '..', 'lectionary-reference.jsonl');

const GOSPEL_BOOKS = { mt: 40, matt: 40, matthew: 40, mk: 41, mark: 41, lk: 42, luke: 42, jn: 43, john: 43 };

function parseFirstVerse(citation: string) {
  const [, bookName, chapter, verse] = /^([a-z]+)\.? (\d+):(\d+)/.exec(citation.toLowerCase());
  return `${GOSPEL_BOOKS[bookName]}.${chapter}.${verse}`;
}

// The file is not ours to distribute, so a fresh clone does not have it.
const itWithReference = existsSync(REFERENCE_PATH) ? it : it.skip;

itWithReference('agrees with copticchurch.net on the Liturgy Gospel, known differences aside', async () => {
  const referenceDays = readFileSync(REFERENCE_PATH, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const comparedDays = referenceDays.filter(({ knownDifference }) => !knownDifference);

  const mismatches = [];
  for (const { date, readings } of comparedDays) {
    const [, , citation] = readings.find(([service, kind]) => service === 'Liturgy' && kind === 'Gospel');
    const [{ book, chapter, verse }] = findGospel(await loadReadings(packReader, date), 'liturgy').passages;
    if (`${book}.${chapter}.${verse}` !== parseFirstVerse(citation)) mismatches.push({ date, citation });
  }

  expect(comparedDays).toHaveLength(2728);
  expect(mismatches).toEqual([]);
});
