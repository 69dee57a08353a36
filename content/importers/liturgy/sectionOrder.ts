import type { ServiceId } from '@/lib/liturgy/liturgyPack';
import { ARABIC_READING_RUBRICS, OMITTED_SECTION_IDS, SECTION_MOVES } from '../../data/liturgy/layout';
import type { SourceBlock, SourceSection } from './source';

/** The raising of incense has the conclusion of the seasonal litany, under this rubric, but not the litany. */
const LITANY_CONCLUSION_RUBRIC = 'كل أوشية من هذه الثلاث';

/** Puts the sections, the readings and the seasonal litany in the order in which they are prayed. */
export function orderSections(
  serviceId: ServiceId,
  sourceSections: SourceSection[],
  seasonalLitany: SourceBlock,
): SourceSection[] {
  const sections = sourceSections.filter(({ id }) => !OMITTED_SECTION_IDS.includes(id));
  for (const move of SECTION_MOVES.filter((candidate) => candidate.serviceId === serviceId)) {
    const [section] = sections.splice(getSectionIndex(sections, move.sectionId), 1);
    sections.splice(getSectionIndex(sections, move.beforeSectionId), 0, section);
  }

  return sections.map((section) => {
    const blocks = moveArabicReading(section.blocks);
    if (!section.id.endsWith('-small-litanies')) return { ...section, blocks };
    return {
      ...section,
      blocks: blocks.toSpliced(getRubricIndex(blocks, LITANY_CONCLUSION_RUBRIC), 0, seasonalLitany),
    };
  });
}

function moveArabicReading(blocks: SourceBlock[]): SourceBlock[] {
  const reading = blocks.find(({ reading_key }) => reading_key && reading_key in ARABIC_READING_RUBRICS);
  if (!reading?.reading_key) return blocks;

  const introductionIndex = getRubricIndex(blocks, ARABIC_READING_RUBRICS[reading.reading_key]) + 1;
  return blocks
    .map((block) => (block === reading ? { ...reading, reading_key: null } : block))
    .toSpliced(introductionIndex + 1, 0, { ...reading, rubric: null });
}

function getSectionIndex(sections: SourceSection[], sectionId: string): number {
  const index = sections.findIndex(({ id }) => id === sectionId);
  if (index < 0) throw new Error(`sections must contain the id "${sectionId}"`);
  return index;
}

function getRubricIndex(blocks: SourceBlock[], words: string): number {
  const index = blocks.findIndex(({ rubric }) => rubric?.includes(words));
  if (index < 0) throw new Error(`blocks must contain a rubric with "${words}"`);
  return index;
}
