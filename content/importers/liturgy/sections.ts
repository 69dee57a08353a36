import type { ServicePart } from '@/lib/liturgy/liturgyPack';
import type { Block } from '@/lib/text/blocks';
import { OWN_FRACTION_TITLES, READINGS, SECTION_TITLES } from '../../data/liturgy/layout';
import { createHeading, createRubric, createSubheading } from '../serviceText';
import { convertAspasmos, convertFractionSection, convertSeasonalLitany } from './choices';
import type { SeasonalTexts, SourceBlock, SourceSection, SourceVariable } from './source';
import { convertSpokenText, convertSpokenTexts, removeRepeatedSpeakers } from './spokenText';

export const SEASONAL_LITANY_KEY = 'waters-crops-fruits';

export function convertSection(section: SourceSection, seasonalTexts: SeasonalTexts): ServicePart[] {
  const heading = createHeading(SECTION_TITLES[section.id] ?? section.title_ar);
  if (section.id in OWN_FRACTION_TITLES) return [heading, ...convertFractionSection(section, seasonalTexts)];
  if (section.id === 'matins-fast-petition') {
    return [
      { type: 'readingSlot', service: 'matins', kind: 'prophecy' },
      { type: 'fastingWeekdaySlot', blocks: [heading, ...convertSpokenTexts(section.blocks)] },
    ];
  }

  const parts = removeRepeatedTitle(section).flatMap((block) => convertBlock(block, seasonalTexts));
  return [heading, ...removeRepeatedSpeakers(parts)];
}

/** The first rubric often begins with the running title of the printed page. */
function removeRepeatedTitle({ title_ar, blocks }: SourceSection): SourceBlock[] {
  const [firstBlock, ...otherBlocks] = blocks;
  const prefix = `${title_ar}. `;
  if (!firstBlock.rubric?.startsWith(prefix)) return blocks;
  return [{ ...firstBlock, rubric: firstBlock.rubric.slice(prefix.length) }, ...otherBlocks];
}

function convertBlock(block: SourceBlock, seasonalTexts: SeasonalTexts): ServicePart[] {
  const { reading_key: readingKey, seasonal_variable: variable } = block;
  if (readingKey === 'synaxarium') return [{ type: 'synaxariumSlot' }];
  if (readingKey) return [{ type: 'readingSlot', ...READINGS[readingKey] }];
  if (!variable) return convertSpokenText(block);

  if (variable.key === 'aspasmos') return convertAspasmos(variable, seasonalTexts);
  if (variable.key === SEASONAL_LITANY_KEY) return convertSeasonalLitany(variable);
  if (variable.key.startsWith('doxology')) return convertDoxology(variable);
  return convertSpokenTexts(variable.options.annual);
}

/** The label is `+ title — first verse`. A doxology without verses is an instruction or an empty placeholder. */
function convertDoxology({ label_ar, options }: SourceVariable): Block[] {
  const [title] = label_ar.replace('+ ', '').split(' —');
  if (options.annual.length > 0) return [createSubheading(title), ...convertSpokenTexts(options.annual)];
  return title.startsWith('تقال') ? [createRubric(title)] : [];
}
