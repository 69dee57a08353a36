import { formatPassageId, parsePassageIdOrThrow } from '../bible/passage';
import { getAdjacentPassages } from './adjacentPassages';

it.each([
  ['43.4', '43.3', '43.5'],
  ['43.4.5-7', '43.4.4', '43.4.8'],
  ['43.4.1', '43.3.36', '43.4.2'],
  ['43.21.25', '43.21.24', '44.1.1'],
  ['1.1.1', undefined, '1.1.2'],
  ['66.22', '66.21', undefined],
])('places %s between %s and %s', (passageId, expectedPrevious, expectedNext) => {
  const { previous, next } = getAdjacentPassages(parsePassageIdOrThrow(passageId));

  expect([previous, next].map((passage) => passage && formatPassageId(passage))).toEqual([
    expectedPrevious,
    expectedNext,
  ]);
});
