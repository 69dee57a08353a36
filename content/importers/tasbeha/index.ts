import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildDocumentFiles, INDEX_FILE_NAME, type TasbehaSummary } from '@/lib/liturgy/servicePacks';
import type { Block } from '@/lib/text/blocks';
import corrections from '../../data/tasbeha/corrections.json';
import type { PackImporter } from '../../packImporter';
import { applyCorrections } from '../corrections';
import { createHeading, createParagraph, createRubric, createSubheading } from '../serviceText';

type Section = {
  id: string;
  title: string;
  content: string[];
  availability?: keyof typeof AVAILABILITY_RUBRICS;
};
type DayFile = {
  name: string;
  rite: { dayTune: TasbehaSummary['tune'] };
  order: string[];
  sections: Section[];
};
type CommonFile = { sections: Record<string, Section> };

const DAY_IDS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

const AVAILABILITY_RUBRICS = { 'resurrection-through-hathor': 'تُقال من عيد القيامة إلى آخر شهر هاتور.' };

const PART_TITLE = /^(?:(?:القطعة|الشيرات) \S+|\([^)]+\))$/;
const INSTRUCTION = /^(?:يقال |لوقا \d)/;

export const importer: PackImporter = {
  sourceIds: ['tasbeha'],
  async buildPack(context) {
    const directory = path.join(context.getSourceDirectory('tasbeha'), 'packages/data/src/ar/tasbeha');
    const { common, days } = applyCorrections(
      {
        common: readSourceFile<CommonFile>(directory, 'common'),
        days: DAY_IDS.map((id) => ({ ...readSourceFile<DayFile>(directory, id), id })),
      },
      corrections,
    );

    const documents = days.map(({ id, name, order, sections }) => ({
      id,
      title: name,
      blocks: order.flatMap((sectionId) =>
        convertSection(sections.find((section) => section.id === sectionId) ?? common.sections[sectionId]),
      ),
    }));
    const index: TasbehaSummary[] = days.map(({ id, name, rite }) => ({
      id,
      title: name,
      tune: rite.dayTune,
    }));
    return {
      recordCount: documents.length,
      files: { [INDEX_FILE_NAME]: index, ...buildDocumentFiles(documents) },
    };
  },
};

function readSourceFile<T>(directory: string, name: string): T {
  return JSON.parse(readFileSync(path.join(directory, `${name}.json`), 'utf8'));
}

function convertSection({ title, availability, content }: Section): Block[] {
  const rubrics = availability ? [createRubric(AVAILABILITY_RUBRICS[availability])] : [];
  return [createHeading(title), ...rubrics, ...content.flatMap((text) => text.split('\n')).map(convertLine)];
}

function convertLine(line: string): Block {
  if (PART_TITLE.test(line)) return createSubheading(line.replace(/[()]/g, ''));
  return INSTRUCTION.test(line) ? createRubric(line) : createParagraph(line);
}
