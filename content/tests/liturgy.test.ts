import { getChurchDay } from '@/lib/calendar/churchDay';
import { addDaysToIsoDate } from '@/lib/dates/isoDate';
import { resolveChoices } from '@/lib/liturgy/choices';
import { LITURGY_SERVICE_IDS, SERVICE_IDS } from '@/lib/liturgy/liturgyPack';
import { selectSeasonalOptions } from '@/lib/liturgy/seasonalTexts';
import { getBlockText } from '@/lib/text/blocks';
import { loadReadings } from '@/repository/lectionary';
import { loadLiturgyService } from '@/repository/liturgy';
import { loadReadingBlocks } from '@/repository/readingBlocks';
import { loadSaints } from '@/repository/synaxarium';
import { packReader } from './builtPacks';

const SUNDAY = '2026-10-18';
const DATES_OF_2027 = Array.from({ length: 365 }, (_, index) => addDaysToIsoDate('2027-01-01', index));

async function loadTexts(serviceId, date, selectedIds = {}) {
  const parts = await loadLiturgyService(packReader, serviceId, date);
  return resolveChoices(parts, { ...selectSeasonalOptions(getChurchDay(date)), ...selectedIds }).map(
    getBlockText,
  );
}

async function loadLectionaryBlocks(date, serviceId) {
  const readings = (await loadReadings(packReader, date)).filter(({ service }) => service === serviceId);
  return (await Promise.all(readings.map((reading) => loadReadingBlocks(packReader, reading)))).flat();
}

function joinVerses(parts) {
  return parts.flatMap((part) => (part.type === 'verse' ? part.text : [])).join();
}

it.each([
  ['vespers', 'vespers'],
  ['matins', 'matins'],
  ['basil', 'liturgy'],
  ['gregory', 'liturgy'],
  ['cyril', 'liturgy'],
] as const)(
  "%s has the lectionary's %s readings, whole and in order, on every day of a year",
  async (serviceId, lectionaryId) => {
    const mismatchedDates = [];
    for (const date of DATES_OF_2027) {
      const actual = joinVerses(await loadLiturgyService(packReader, serviceId, date));
      if (actual !== joinVerses(await loadLectionaryBlocks(date, lectionaryId))) mismatchedDates.push(date);
    }

    expect(mismatchedDates).toEqual([]);
  },
);

it.each(SERVICE_IDS)('%s has the option that each day of a year selects', async (serviceId) => {
  const parts = await loadLiturgyService(packReader, serviceId, SUNDAY);
  const selections = DATES_OF_2027.map((date) => selectSeasonalOptions(getChurchDay(date)));
  const missingIds = parts
    .filter((part) => part.type === 'choiceSlot')
    .flatMap(({ choiceId, options }) =>
      selections
        .map((selection) => selection[choiceId])
        .filter((id) => !options.some((option) => option.id === id)),
    );

  expect(missingIds).toEqual([]);
});

it.each(SERVICE_IDS)('%s has the litany of the season', async (serviceId) => {
  expect(await loadTexts(serviceId, '2026-12-06')).toContain('أوشية الزروع');
});

it("puts the day's saints in the section of the Synaxarium", async () => {
  const [saint] = await loadSaints(packReader, SUNDAY);
  const texts = await loadTexts('basil', SUNDAY);

  expect(texts[texts.indexOf('السنكسار والثلاث تقديسات') + 2]).toBe(saint.title);
});

it('reads the Acts after its Arabic introduction', async () => {
  const texts = await loadTexts('basil', SUNDAY);

  expect(texts[texts.indexOf('الإبركسيس') - 1]).toMatch(/^فصل من أعمال/);
});

it.each(LITURGY_SERVICE_IDS)(
  "%s continues with the Lord's Prayer after another fraction",
  async (serviceId) => {
    const texts = await loadTexts(serviceId, SUNDAY, { fraction: 'fraction-wageeza' });
    const fractionIndex = texts.indexOf('القسمة الوجيزة');

    expect(texts.slice(fractionIndex + 3, fractionIndex + 5)).toEqual([
      'الشعب',
      expect.stringMatching(/^أبانا الذي/),
    ]);
  },
);

it('has the petition of the fast in Matins on a weekday of Lent', async () => {
  expect(await loadTexts('matins', '2026-03-04')).toContain('طلبة الصوم الكبير وصوم يونان');
});

it('omits the petition of the fast on an ordinary day', async () => {
  expect(await loadTexts('matins', SUNDAY)).not.toContain('طلبة الصوم الكبير وصوم يونان');
});

it('says that Covenant Thursday has no Catholic epistle', async () => {
  expect(await loadTexts('basil', '2027-04-29')).toContain('ليس في قطمارس هذا اليوم كاثوليكون للقداس.');
});
