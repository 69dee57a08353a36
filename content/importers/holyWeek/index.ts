import { formatServiceTitle, type HolyWeekIndex, type Period, PERIODS } from '@/lib/liturgy/holyWeek';
import { buildDocumentFiles, INDEX_FILE_NAME, type ServiceDocument } from '@/lib/liturgy/servicePacks';
import { type DayRow, DAYS, LITANY } from '../../data/holyWeek/services';
import spellings from '../../data/holyWeek/spellings.json';
import type { PackImporter } from '../../packImporter';
import { applyCorrections } from '../corrections';
import { readPages } from './pages';
import { loadPsalmBlocks, loadRevelationBlocks } from './scripture';
import { convertPageBody, convertService } from './serviceBlocks';

export const importer: PackImporter = {
  sourceIds: ['euchologion'],
  packDependencies: ['bible'],
  async buildPack({ getSourceDirectory, packReader }) {
    const pages = readPages(getSourceDirectory('euchologion'));
    const pageNumbers = pages.map(({ number }) => number);
    const revelation = await loadRevelationBlocks(packReader);
    const services = DAYS.flatMap((day) =>
      PERIODS.flatMap((period) =>
        day[period].services.map(([firstPageNumber, id, title]) => ({
          day,
          period,
          firstPageNumber,
          id,
          title,
        })),
      ),
    );
    const [litanyPageNumber, litanyId, litanyTitle] = LITANY;
    const litany = { id: litanyId, title: litanyTitle };

    const documents: ServiceDocument[] = [];
    for (const [index, { day, period, firstPageNumber, id, title }] of services.entries()) {
      const endPageNumber = services[index + 1]?.firstPageNumber ?? litanyPageNumber;
      const servicePages = pages.slice(
        pageNumbers.indexOf(firstPageNumber),
        pageNumbers.indexOf(endPageNumber),
      );
      const psalm = await loadPsalmBlocks(packReader, day.easterOffset, period, id);
      documents.push({
        id: getDocumentId(day, period, id),
        title: formatServiceTitle(day[period].title, title),
        blocks: convertService(servicePages, { psalm, revelation }),
      });
    }
    documents.push({
      ...litany,
      blocks: pages.filter(({ number }) => number === litanyPageNumber).flatMap(convertPageBody),
    });

    const correctedDocuments = applyCorrections(documents, spellings, { wholeWords: true });
    const index: HolyWeekIndex = { days: DAYS.map(summarizeDay), litany };
    return {
      recordCount: documents.length,
      files: { [INDEX_FILE_NAME]: index, ...buildDocumentFiles(correctedDocuments) },
    };
  },
};

function getDocumentId(day: DayRow, period: Period, serviceId: string): string {
  return `${day.id}_${period}_${serviceId}`;
}

function summarizeDay(day: DayRow): HolyWeekIndex['days'][number] {
  const periods = PERIODS.map((period) => ({
    id: period,
    title: day[period].title,
    services: day[period].services.map(([, id, title]) => ({ id: getDocumentId(day, period, id), title })),
  }));
  return { id: day.id, title: day.title, easterOffset: day.easterOffset, periods };
}
