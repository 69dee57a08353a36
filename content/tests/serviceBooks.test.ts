import { getChurchDay } from '@/lib/calendar/churchDay';
import { resolveChoices } from '@/lib/liturgy/choices';
import { findNextService } from '@/lib/liturgy/holyWeek';
import { HOUR_IDS } from '@/lib/liturgy/hours';
import { SERVICE_IDS } from '@/lib/liturgy/liturgyPack';
import { selectSeasonalOptions } from '@/lib/liturgy/seasonalTexts';
import { getBlockText } from '@/lib/text/blocks';
import { loadLiturgyService } from '@/repository/liturgy';
import {
  loadHolyWeekIndex,
  loadOccasionalPrayers,
  loadServiceDocument,
  loadTasbehaDays,
} from '@/repository/serviceBooks';
import { packReader } from './builtPacks';

/** A weekday of Lent, on which Matins is at its longest. */
const LENT_DATE = '2026-03-04';

async function loadBlocks(book, documentId) {
  return (await loadServiceDocument(packReader, book, documentId)).blocks;
}

async function listHolyWeekIds() {
  const { days, litany } = await loadHolyWeekIndex(packReader);
  const services = days.flatMap(({ periods }) => periods).flatMap((period) => period.services);
  return [...services, litany].map(({ id }) => id);
}

async function loadLiturgyBlocks(serviceId) {
  const parts = await loadLiturgyService(packReader, serviceId, LENT_DATE);
  const optionBlocks = parts
    .flatMap((part) => (part.type === 'choiceSlot' ? part.options : []))
    .flatMap(({ blocks }) => blocks);
  return [...resolveChoices(parts, selectSeasonalOptions(getChurchDay(LENT_DATE))), ...optionBlocks];
}

async function loadAllDocuments() {
  const prayerIds = (await loadOccasionalPrayers(packReader)).map(({ id }) => id);
  return Promise.all([
    ...[...HOUR_IDS, 'veil', ...prayerIds].map((id) => loadBlocks('agpeya', id)),
    ...(await loadTasbehaDays(packReader)).map(({ id }) => loadBlocks('tasbeha', id)),
    ...(await listHolyWeekIds()).map((id) => loadBlocks('holyWeek', id)),
    ...SERVICE_IDS.map(loadLiturgyBlocks),
    loadBlocks('liturgy', 'fractions'),
  ]);
}

function listHeadings(blocks) {
  return blocks.filter(({ type }) => type === 'heading').map(getBlockText);
}

function listTextsAfter(blocks, text, count) {
  const texts = blocks.map(getBlockText);
  return texts.slice(texts.indexOf(text) + 1).slice(0, count);
}

describe('every service book', () => {
  it.each([
    ['markup or legacy-font Coptic', /[A-Za-z<>[\]{}\\|`~@#*+=_&\uFFFD]/],
    [
      "a scraper's or an editor's note",
      /نص خارج الجدول|تنسيق مختلف|في المصدر|صفحة المصدر|موقع الأنبا|انظر القسم|بدون قبط/,
    ],
    ['a Western digit', /\d/],
    ['a block without letters', /^[^\p{L}]*$/u],
    ['stray spaces', /^\s|\s$| {2}/],
  ])('is free of %s', async (_, pattern) => {
    const texts = (await loadAllDocuments()).flat().map(getBlockText);

    expect(texts.filter((text) => pattern.test(text))).toEqual([]);
  });

  it('has text in every section', async () => {
    const emptySections = (await loadAllDocuments()).flatMap((blocks) =>
      blocks.filter((block, index) => {
        const nextBlock = blocks[index + 1];
        if (block.type !== 'heading') return false;
        return (
          !nextBlock || (nextBlock.type === 'heading' && (block.isSubheading || !nextBlock.isSubheading))
        );
      }),
    );

    expect(emptySections).toEqual([]);
  });
});

describe('the Agpeya', () => {
  it('has ten occasional prayers', async () => {
    expect(await loadOccasionalPrayers(packReader)).toHaveLength(10);
  });

  it.each(['terce', 'sext', 'none', 'vespers', 'compline'])(
    'has Psalm 50 and twelve more in %s',
    async (hourId) => {
      const headings = listHeadings(await loadBlocks('agpeya', hourId));

      expect(headings.filter((heading) => heading.startsWith('المزمور'))).toHaveLength(13);
    },
  );

  it.each([...HOUR_IDS, 'veil'])('has a section for the Kyrie eleison in %s', async (hourId) => {
    expect(listHeadings(await loadBlocks('agpeya', hourId))).toContain('كيرياليسون');
  });

  it('gives the Hebrew number of Psalm 56, which the source files as 65', async () => {
    const blocks = await loadBlocks('agpeya', 'sext');

    expect(listTextsAfter(blocks, 'المزمور السادس والخمسون', 1)).toEqual(['في الكتاب المقدس: مزمور ٥٧']);
  });
});

describe('the Tasbeha', () => {
  it("joins the common sections with the day's own", async () => {
    const headings = listHeadings(await loadBlocks('tasbeha', 'monday'));

    expect(headings).toEqual(expect.arrayContaining(['الهوس الأول', 'إبصالية الإثنين']));
  });
});

describe('the Holy Week book', () => {
  it('gathers the pages of an hour in the order of the rite', async () => {
    const headings = listHeadings(await loadBlocks('holyWeek', 'friday_eve_3'));

    expect(headings.map((heading) => heading.split(':')[0])).toEqual([
      'نبوة (حزقيال)',
      'تسبحة البصخة',
      'المزمور',
      'إنجيل (متى)',
      'إنجيل (مرقس)',
      'إنجيل (لوقا)',
      'إنجيل (يوحنا)',
      'طرح',
    ]);
  });

  it("follows a psalm's first line with its labelled Van Dyck verses", async () => {
    const blocks = await loadBlocks('holyWeek', 'thursday_eve_1');

    expect(listTextsAfter(blocks, 'أحيني يا الله…', 2)).toEqual([
      'النص التالي من ترجمة فان دايك:',
      expect.stringContaining('مزمور ٦٩'),
    ]);
  });

  it('has the verses of the psalm in all 53 hours from Palm Sunday to Good Friday', async () => {
    const hourIds = (await listHolyWeekIds()).filter((id) => /_\d+$/.test(id));
    const hours = await Promise.all(hourIds.map((id) => loadBlocks('holyWeek', id)));

    expect(hours.filter((blocks) => blocks.some(({ type }) => type === 'verse'))).toHaveLength(53);
  });

  it("leads from a day's last hour to the eve of the next", async () => {
    const index = await loadHolyWeekIndex(packReader);

    expect(findNextService(index, 'monday_daytime_11').title).toBe('ليلة الثلاثاء: الساعة الأولى');
  });

  it('has the 22 chapters of Revelation on Bright Saturday', async () => {
    const blocks = await loadBlocks('holyWeek', 'saturday_daytime_apocalypse');

    expect(blocks.filter((block) => block.type === 'verse' && block.verse === 1)).toHaveLength(22);
  });
});
