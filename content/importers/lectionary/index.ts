import { EASTER_OFFSETS } from '@/lib/calendar/churchDay';
import {
  getRowFileName,
  getRowKey,
  type LectionaryFile,
  OCCASION_NOTES_FILE_NAME,
} from '@/lib/lectionary/lectionaryPack';
import type { PackImporter } from '../../packImporter';
import { listHolyWeekTableDays } from './holyWeekTable';
import { readKatamerosRows } from './katamerosTables';
import { readOccasionNotes } from './occasionNotes';

export const importer: PackImporter = {
  sourceIds: ['katameros'],
  async buildPack(context) {
    const rows = await readKatamerosRows(context);
    for (const { easterOffset, readings } of listHolyWeekTableDays()) {
      const table = easterOffset <= EASTER_OFFSETS.jonahFeast ? 'jonah' : 'pascha';
      rows.push({ rowId: [table, easterOffset], readings });
    }

    const files: Record<string, LectionaryFile> = {};
    for (const { rowId, readings } of rows) {
      const fileName = getRowFileName(rowId);
      files[fileName] ??= {};
      files[fileName][getRowKey(rowId)] = readings;
    }
    return {
      recordCount: rows.length,
      files: { ...files, [OCCASION_NOTES_FILE_NAME]: await readOccasionNotes(context) },
    };
  },
};
