import type { Block } from '../text/blocks';

const INCENSE_SERVICE_IDS = ['vespers', 'matins'] as const;
export const LITURGY_SERVICE_IDS = ['basil', 'gregory', 'cyril'] as const;
export const SERVICE_IDS = [...INCENSE_SERVICE_IDS, ...LITURGY_SERVICE_IDS];

/** Also the name of the service's file in the `liturgy` pack, which holds its `ServicePart` list. */
export type ServiceId = (typeof SERVICE_IDS)[number];

/** The id of the `ServiceDocument` that collects every fraction. */
export const FRACTIONS_DOCUMENT_ID = 'fractions';

export type ChoiceId = 'aspasmos' | 'litany' | 'fraction';

export type ChoiceOption = { id: string; title: string; blocks: Block[] };

/** Texts of which one is prayed. The first option is the annual one. */
export type ChoiceSlot = { type: 'choiceSlot'; choiceId: ChoiceId; options: ChoiceOption[] };

export type ReadingSlot = {
  type: 'readingSlot';
  service: 'vespers' | 'matins' | 'liturgy';
  kind: 'prophecy' | 'pauline' | 'catholic' | 'acts' | 'psalm' | 'gospel';
};

/** A block, or a slot that is filled for the date of the service. */
export type ServicePart =
  | Block
  | ChoiceSlot
  | ReadingSlot
  | { type: 'synaxariumSlot' }
  | { type: 'fastingWeekdaySlot'; blocks: Block[] };

export function isServiceId(text: string): text is ServiceId {
  return SERVICE_IDS.some((serviceId) => serviceId === text);
}
