import fc from 'fast-check';
import { watchPagedList } from './paging';

function sortNewestFirst(times) {
  return [...times].sort((first, second) => second - first);
}

/** Each item is its own time, and each array of `queryResults` stands for one query. */
function readList(queryResults, cursors) {
  let list;
  watchPagedList({
    cursors,
    getTime: (time) => time,
    watchRange:
      ({ since, before = Infinity }) =>
      ({ onData }) =>
        onData(
          queryResults.flatMap((times) => {
            const olderTimes = sortNewestFirst(times).filter((time) => time < before);
            return since === undefined ? olderTimes.slice(0, 50) : olderTimes.filter((time) => time >= since);
          }),
        ),
  })({ onData: (data) => (list = data) });
  return list;
}

const times = Array.from({ length: 120 }, (_, index) => index + 1);

it('starts with the newest 50 items', () => {
  const { items, nextCursor } = readList([times], []);

  expect([items.length, items[0], nextCursor]).toEqual([50, 120, 71]);
});

it('leaves no gap when an item arrives after the second page is loaded', () => {
  const { items } = readList([[...times, 121]], [71]);

  expect(items).toEqual(Array.from({ length: 101 }, (_, index) => 121 - index));
});

it('reaches every item of merged queries once, equal times included', () => {
  const timesArbitrary = fc.array(fc.nat(90), { maxLength: 130, size: 'max' });
  fc.assert(
    fc.property(fc.array(timesArbitrary, { maxLength: 4 }), (queryResults) => {
      const cursors = [];
      let list = readList(queryResults, cursors);
      while (list.nextCursor !== null) {
        cursors.push(list.nextCursor);
        list = readList(queryResults, cursors);
      }
      expect(list.items).toEqual(sortNewestFirst(queryResults.flat()));
    }),
    { seed: 4, numRuns: 50 },
  );
});
