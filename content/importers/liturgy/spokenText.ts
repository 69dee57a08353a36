import type { ServicePart } from '@/lib/liturgy/liturgyPack';
import type { Block } from '@/lib/text/blocks';
import { createParagraph, createRubric } from '../serviceText';
import type { SourceBlock, SourceSpeaker } from './source';

const SPEAKERS: Record<SourceSpeaker, Block> = {
  priest: { type: 'speaker', role: 'priest', text: 'الكاهن' },
  deacon: { type: 'speaker', role: 'deacon', text: 'الشماس' },
  people: { type: 'speaker', role: 'people', text: 'الشعب' },
  reader: { type: 'speaker', role: 'reader', text: 'القارئ' },
  all: { type: 'speaker', role: 'people', text: 'الجميع' },
};

/** A last sentence such as «يقول الشعب:», which the speaker's label replaces. */
const SPEAKER_SENTENCE =
  /(?:^|\. )(?:ثم )?[وف]?(?:يقول|يرد|يجاوبه) (?:الكاهن|الشماس|الشعب)(?: قائلين)? ?[:.]?$/;

/** Rubrics that the source writes at the start of the sung text. */
const INLINE_RUBRIC = /^(?:للآب البطريرك|وإن كان أحد الأساقفة حاضرًا):/;

export function convertSpokenText(block: SourceBlock): Block[] {
  const rubric = block.arabic?.match(INLINE_RUBRIC)?.[0] ?? block.rubric?.replace(SPEAKER_SENTENCE, '');
  const arabic = block.arabic?.replace(INLINE_RUBRIC, '');
  const coptic = block.coptic_transliteration_arabic_letters;

  const blocks = rubric ? [createRubric(rubric)] : [];
  if (block.speaker && arabic) blocks.push(SPEAKERS[block.speaker], createParagraph(arabic, coptic));
  else if (block.speaker && coptic) blocks.push(SPEAKERS[block.speaker], createParagraph(coptic));
  return blocks;
}

/** Keeps a speaker's label only where the speaker changes, or after a heading or a slot. */
export function removeRepeatedSpeakers<T extends ServicePart>(parts: T[]): T[] {
  let currentSpeaker: string | undefined;
  return parts.filter((part) => {
    if (part.type === 'paragraph' || part.type === 'rubric') return true;
    const previousSpeaker = currentSpeaker;
    currentSpeaker = part.type === 'speaker' ? part.text : undefined;
    return currentSpeaker === undefined || currentSpeaker !== previousSpeaker;
  });
}

export function convertSpokenTexts(blocks: SourceBlock[]): Block[] {
  return removeRepeatedSpeakers(blocks.flatMap(convertSpokenText));
}
