import { formatPassageId } from '@/lib/bible/passage';
import { addDaysToIsoDate, getEpochDay } from '@/lib/dates/isoDate';
import { listServiceIds } from '@/lib/lectionary/readings';
import { getBlockText } from '@/lib/text/blocks';
import { loadDaySummary } from '@/repository/daySummary';
import { findEveningService, loadOccasionNotes, loadReadings } from '@/repository/lectionary';
import { loadReadingBlocks, loadServiceText } from '@/repository/readingBlocks';
import { listOccasions } from '@/lib/calendar/occasions';
import { packReader } from './builtPacks';

function listDates(firstDate: string, lastDate: string) {
  const dayCount = getEpochDay(lastDate) - getEpochDay(firstDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDaysToIsoDate(firstDate, index));
}

async function listPassageIds(isoDate: string, serviceId: string, kind: string) {
  const readings = await loadReadings(packReader, isoDate);
  return readings
    .filter((reading) => reading.service === serviceId && reading.kind === kind)
    .map(({ passages }) => passages.map(formatPassageId).join());
}

async function listHeadings(isoDate: string, serviceId?: string) {
  const { blocks } = await loadServiceText(packReader, isoDate, serviceId);
  return blocks.filter((block) => block.type === 'heading' && !block.isSubheading).map(getBlockText);
}

it('resolves every reading of every day of 2020 to 2050 to verses with Arabic text', async () => {
  const days = await Promise.all(
    listDates('2020-01-01', '2050-12-31').map((date) => loadReadings(packReader, date)),
  );
  const readings = [...new Set(days.flat())];

  const readingBlocks = await Promise.all(readings.map((reading) => loadReadingBlocks(packReader, reading)));

  expect(days).toHaveLength(11_323);
  expect(readingBlocks.filter((blocks) => !blocks.some(({ type }) => type === 'verse'))).toEqual([]);
  expect(readingBlocks.flat().filter((block) => !/[ء-ي]/.test(getBlockText(block)))).toEqual([]);
});

it('has a Gospel for every day of 1900 to 2099', async () => {
  const datesWithoutGospel = [];
  for (const date of listDates('1900-01-01', '2099-12-31')) {
    const readings = await loadReadings(packReader, date);
    if (!readings?.some(({ kind }) => kind === 'gospel')) datesWithoutGospel.push(date);
  }

  expect(datesWithoutGospel).toEqual([]);
});

it('orders the readings of an annual day by service', async () => {
  const readings = await loadReadings(packReader, '2027-10-07');

  expect(readings.map(({ service, kind }) => `${service} ${kind}`)).toEqual([
    'vespers psalm',
    'vespers gospel',
    'matins psalm',
    'matins gospel',
    'liturgy pauline',
    'liturgy catholic',
    'liturgy acts',
    'liturgy psalm',
    'liturgy gospel',
  ]);
});

it('reads prophecies from Exodus, Joel, Isaiah and Job at Matins on 2026-03-04', async () => {
  expect(await listPassageIds('2026-03-04', 'matins', 'prophecy')).toEqual([
    '2.4.19-6.13',
    '29.2.21-26',
    '23.9.9-10.4',
    '18.12.1-14.22',
  ]);
});

it('includes all of chapter 5 in Exodus 4:19-6:13', async () => {
  const [exodus] = await loadReadings(packReader, '2026-03-04');

  const blocks = await loadReadingBlocks(packReader, exodus);

  expect(blocks.filter(({ type }) => type === 'verse')).toHaveLength(13 + 23 + 13);
});

it('lists the hours of Covenant Thursday in the order prayed', async () => {
  expect(listServiceIds(await loadReadings(packReader, '2027-04-29')).join(' ')).toBe(
    'dayHour1 dayHour3 dayHour6 dayHour9 laqqan liturgy dayHour11 eveHour1 eveHour3 eveHour6 eveHour9 eveHour11',
  );
});

it.each([
  ['the psalms of Palm Sunday', '2027-04-25', 'liturgy', 'psalm', ['19.81.3,19.81.1-2', '19.65.1-2']],
  ['Sirach on Holy Monday', '2027-04-26', 'dayHour11', 'prophecy', ['23.50.1-3', '73.1.25-40']],
  ['the psalm of the second Sunday of Toba', '2021-01-17', 'liturgy', 'psalm', ['19.84.7,19.65.2']],
])('numbers %s as the Bible pack does', async (_, isoDate, serviceId, kind, expected) => {
  expect(await listPassageIds(isoDate, serviceId, kind)).toEqual(expected);
});

it.each([
  ['2020-02-02', 'matins', 'psalm', '19.80.7,19.80.18'],
  ['2020-03-20', 'liturgy', 'acts', '44.22.17-24'],
  ['2026-02-17', 'matins', 'prophecy', '23.1.19-2.3'],
  ['2026-03-05', 'matins', 'prophecy', '23.11.10-12.2'],
  ['2026-03-10', 'matins', 'prophecy', '73.8.1-10.1'],
  ['2026-03-20', 'matins', 'prophecy', '18.30.9-32.5'],
  ['2026-03-27', 'matins', 'prophecy', '68.1.1-14.17'],
])('corrects the source on %s in the %s %s', async (isoDate, serviceId, kind, expected) => {
  expect(await listPassageIds(isoDate, serviceId, kind)).toContain(expected);
});

it('puts the Synaxarium between the Acts and the psalm', async () => {
  expect(await listHeadings('2027-01-07')).toEqual([
    'البولس',
    'الكاثوليكون',
    'الإبركسيس',
    'السنكسار',
    'المزمور',
    'الإنجيل من متى',
  ]);
});

it('omits the Synaxarium from the Liturgy in the Holy Fifty', async () => {
  expect(await listHeadings('2027-05-10', 'liturgy')).not.toContain('السنكسار');
});

it.each([
  ['a weekday of Lent', '2026-03-04', 'liturgy'],
  ['Good Friday', '2027-04-30', 'dayHour1'],
])('opens another service when Vespers is requested on %s', async (_, isoDate, serviceId) => {
  expect(await loadServiceText(packReader, isoDate, 'vespers')).toMatchObject({ serviceId });
});

it.each([
  ['an annual day', '2027-01-09', { date: '2027-01-10', service: 'vespers' }],
  ['a weekday of Lent', '2027-03-09', null],
  ['Lazarus Saturday', '2027-04-24', { date: '2027-04-25', service: 'vespers' }],
  ['Holy Monday', '2027-04-26', { date: '2027-04-26', service: 'eveHour1' }],
  ['Good Friday', '2027-04-30', { date: '2027-05-01', service: 'matins' }],
])('finds the evening service of %s', async (_, isoDate, expected) => {
  expect(await findEveningService(packReader, isoDate)).toEqual(expected);
});

it('keys every note by the id of a feast or a fast', async () => {
  const noteIds = Object.keys(await loadOccasionNotes(packReader));

  expect(noteIds).toHaveLength(29);
  expect(listOccasions('2027-01-01').map(({ id }) => id)).toEqual(expect.arrayContaining(noteIds));
});

it('summarizes a day', async () => {
  expect(await loadDaySummary(packReader, '2025-09-11')).toEqual({
    copticDateText: '١ توت ١٧٤٢',
    occasionName: 'عيد النيروز',
    saintTitle: 'عيد النيروز رأس السنة القبطية',
    gospelReference: 'لوقا ٤\u200F:١٤\u200F-٣٠',
  });
});
