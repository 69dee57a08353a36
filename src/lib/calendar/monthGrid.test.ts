import { addMonths, buildMonthGrid, listMonthDays } from './monthGrid';

it('puts each day under its weekday', () => {
  const weeks = buildMonthGrid({ year: 2027, month: 1 }).map((week) =>
    week.map((cell) => cell?.day.date.slice(8) ?? '--').join(' '),
  );

  expect(weeks).toEqual([
    '-- -- -- -- -- 01 02',
    '03 04 05 06 07 08 09',
    '10 11 12 13 14 15 16',
    '17 18 19 20 21 22 23',
    '24 25 26 27 28 29 30',
    '31 -- -- -- -- -- --',
  ]);
});

it('marks a feast inside a fast as both', () => {
  const cell = buildMonthGrid({ year: 2027, month: 4 })[1][3];

  expect(cell).toMatchObject({
    day: { date: '2027-04-07' },
    feast: { id: 'annunciation' },
    fast: { id: 'greatFast' },
  });
});

it.each([
  [1900, 28],
  [2000, 29],
])('gives February %i its %i days', (year, expected) => {
  expect(listMonthDays({ year, month: 2 })).toHaveLength(expected);
});

it('steps back from January into the previous year', () => {
  expect(addMonths({ year: 2027, month: 1 }, -1)).toEqual({ year: 2026, month: 12 });
});
