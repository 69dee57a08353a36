import { type Block, getBlockText } from '../text/blocks';
import type { ChoiceId, ChoiceOption, ChoiceSlot } from './liturgyPack';

type SelectedOptionIds = Record<ChoiceId, string>;

const OPENING_WORD_COUNT = 9;

/** Falls back to the first option when the pack has none with the selected id. */
function getSelectedOption({ choiceId, options }: ChoiceSlot, selectedIds: SelectedOptionIds): ChoiceOption {
  return options.find(({ id }) => id === selectedIds[choiceId]) ?? options[0];
}

/** Replaces each slot with a button and the text of its selected option. */
export function resolveChoices(parts: (Block | ChoiceSlot)[], selectedIds: SelectedOptionIds): Block[] {
  return parts.flatMap((part): Block[] => {
    if (part.type !== 'choiceSlot') return [part];
    const { title, blocks } = getSelectedOption(part, selectedIds);
    return [{ type: 'choice', choiceId: part.choiceId, text: title }, ...blocks];
  });
}

/** The people recognize the text that the priest has chosen by its first words. */
export function getOpeningWords({ blocks }: ChoiceOption): string {
  const paragraph = blocks.find(({ type }) => type === 'paragraph');
  if (!paragraph) return '';
  return getBlockText(paragraph)
    .split(' ', OPENING_WORD_COUNT)
    .join(' ')
    .replace(/[.،]?$/, '…');
}
