import path from 'node:path';
import { HOUR_IDS, type HourId, HOURS, VEIL } from '@/lib/liturgy/hours';
import {
  buildDocumentFiles,
  type DocumentSummary,
  INDEX_FILE_NAME,
  type ServiceDocument,
} from '@/lib/liturgy/servicePacks';
import { type Block, demoteHeading } from '@/lib/text/blocks';
import corrections from '../../data/agpeya/corrections.json';
import type { PackImporter } from '../../packImporter';
import { applyCorrections } from '../corrections';
import { cleanServiceText, createHeading } from '../serviceText';
import { queryDatabase } from '../sqlite';
import { convertSection, convertSectionBody, type SectionRow } from './sections';

const SECTIONS_QUERY = `
  SELECT prayer, prayer_key AS key, title, content
  FROM prayers_order JOIN prayers USING (prayer_key)
  ORDER BY prayer_order, prayers_order._id`;

const MIDNIGHT_WATCH_TITLES = ['الخدمة الأولى', 'الخدمة الثانية', 'الخدمة الثالثة'];

/** The source's spelling. */
const VEIL_PRAYER_NAME = 'viel';

export const importer: PackImporter = {
  sourceIds: ['agpeya'],
  async buildPack(context) {
    const databasePath = path.join(context.getSourceDirectory('agpeya'), 'app/src/main/assets/agpeya');
    const rows = applyCorrections(await queryDatabase<SectionRow>(databasePath, SECTIONS_QUERY), corrections);

    const occasionalPrayers = rows
      .filter((row) => row.prayer === row.key)
      .map((row) => ({ id: row.key, title: cleanServiceText(row.title), blocks: convertSectionBody(row) }));
    const documents: ServiceDocument[] = [
      ...HOUR_IDS.map((id) => ({ id, title: HOURS[id].title, blocks: convertHour(rows, id) })),
      { id: VEIL.id, title: VEIL.title, blocks: convertPrayer(rows, VEIL_PRAYER_NAME) },
      ...occasionalPrayers,
    ];
    const index: DocumentSummary[] = occasionalPrayers.map(({ id, title }) => ({ id, title }));
    return {
      recordCount: documents.length,
      files: { [INDEX_FILE_NAME]: index, ...buildDocumentFiles(documents) },
    };
  },
};

function convertHour(rows: SectionRow[], hourId: HourId): Block[] {
  if (hourId !== 'midnight') return convertPrayer(rows, hourId);

  return MIDNIGHT_WATCH_TITLES.flatMap((title, index) => [
    createHeading(title),
    ...convertPrayer(rows, `midnight_${index + 1}`).map(demoteHeading),
  ]);
}

function convertPrayer(rows: SectionRow[], prayerName: string): Block[] {
  return rows.filter((row) => row.prayer.toLowerCase() === prayerName).flatMap(convertSection);
}
