import type { ChoiceOption, ServicePart } from '@/lib/liturgy/liturgyPack';
import { LITANY_TITLES, OWN_FRACTION_TITLES } from '../../data/liturgy/layout';
import { cleanServiceText } from '../serviceText';
import type { SeasonalTexts, SourceBlock, SourceSection, SourceVariable } from './source';
import { convertSpokenTexts } from './spokenText';

export function convertSeasonalText({ id, title_ar, blocks }: SourceSection): ChoiceOption {
  // A rubric before the first spoken block only repeats the title.
  const firstSpokenIndex = blocks.findIndex(({ arabic }) => arabic);
  return {
    id,
    title: cleanServiceText(title_ar),
    blocks: convertSpokenTexts(blocks.slice(firstSpokenIndex)),
  };
}

/** A fraction ends where the people begin the Lord's Prayer. The rest of its section follows any fraction. */
export function splitFractionSection(section: SourceSection): {
  fraction: ChoiceOption;
  laterBlocks: SourceBlock[];
} {
  const blocks = section.blocks.flatMap((block) => block.seasonal_variable?.options.annual ?? block);
  const lordsPrayerIndex = blocks.findIndex(({ speaker }) => speaker === 'people');
  return {
    fraction: {
      id: 'annual',
      title: OWN_FRACTION_TITLES[section.id],
      blocks: convertSpokenTexts(blocks.slice(0, lordsPrayerIndex)),
    },
    laterBlocks: blocks.slice(lordsPrayerIndex),
  };
}

export function convertFractionSection(section: SourceSection, { fractions }: SeasonalTexts): ServicePart[] {
  const { fraction, laterBlocks } = splitFractionSection(section);
  return [
    { type: 'choiceSlot', choiceId: 'fraction', options: [fraction, ...fractions.map(convertSeasonalText)] },
    ...convertSpokenTexts(laterBlocks),
  ];
}

/** The source's annual option ends with a response that follows any Aspasmos. */
export function convertAspasmos(variable: SourceVariable, { aspasmos }: SeasonalTexts): ServicePart[] {
  const [annualHymn, ...response] = variable.options.annual;
  const options = [
    { id: 'annual', title: 'إسبسمس آدام سنوي', blocks: convertSpokenTexts([annualHymn]) },
    {
      id: 'watos-annual',
      title: 'إسبسمس واطس سنوي',
      blocks: convertSpokenTexts(variable.options['watos-annual']),
    },
    ...aspasmos.map(convertSeasonalText),
  ];
  return [{ type: 'choiceSlot', choiceId: 'aspasmos', options }, ...convertSpokenTexts(response)];
}

export function convertSeasonalLitany(variable: SourceVariable): ServicePart[] {
  const options = Object.entries(LITANY_TITLES).map(([id, title]) => ({
    id,
    title,
    blocks: convertSpokenTexts(variable.options[id]),
  }));
  return [{ type: 'choiceSlot', choiceId: 'litany', options }];
}
