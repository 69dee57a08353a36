import { formatPassageId } from '@/lib/bible/passage';
import { parseReadings } from './references';

it.each([
  ['one verse', '19.98:1', [['19.98.1']]],
  ['verses in the order read', '19.81:3,1,2', [['19.81.3', '19.81.1-2']]],
  ['a range to the end of a chapter', '20.10:17-end', [['20.10.17-32']]],
  ['a range across chapters', '45.1:26-2:7', [['45.1.26-2.7']]],
  ['a continuation without a gap', '2.4:19-31*@+2.5:1-23*@+2.6:1-13', [['2.4.19-6.13']]],
  ['a continuation after a gap', '30.9:4-6*@+30.9:8-10', [['30.9.4-6', '30.9.8-10']]],
  ['two readings', '23.2:3-11@29.2:12-27', [['23.2.3-11'], ['29.2.12-27']]],
])('parses %s', (_, references, expected) => {
  const readings = parseReadings('matins', references);

  expect(readings.map(({ passages }) => passages.map(formatPassageId))).toEqual(expected);
});

it.each(['49.2:1-23', '43.3:16a', 'John 3:16', ''])('rejects "%s"', (reference) => {
  expect(() => parseReadings('matins', reference)).toThrow(`received "${reference}"`);
});
