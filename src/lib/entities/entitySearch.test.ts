import { buildSearchCorpus } from '../search/corpus';
import { searchEntities } from './entitySearch';

const names = ['يوحنا', 'حنانيا', 'حنان'];
const index = {
  entities: names.map((name) => ({ id: name, name })),
  normalizedNames: names,
  alphabeticalIndexes: [2, 1, 0],
  corpus: buildSearchCorpus(names),
};

function searchNames(query, order) {
  return searchEntities(index, query, order).map(({ name }) => name);
}

it('ranks an exact name first', () => {
  expect(searchNames('حَنَّان')).toEqual(['حنان', 'حنانيا']);
});

it('ranks a prefix before a match inside a name', () => {
  expect(searchNames('حنا')).toEqual(['حنانيا', 'حنان', 'يوحنا']);
});

it('lists everything in the chosen order until the query has two letters', () => {
  expect(searchNames('ح', 'alphabetical')).toEqual(['حنان', 'حنانيا', 'يوحنا']);
});

it('finds nothing for a query over the length limit', () => {
  expect(searchNames('حنا '.repeat(300))).toEqual([]);
});
