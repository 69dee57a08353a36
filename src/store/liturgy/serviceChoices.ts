import { z } from 'zod';
import type { IsoDate } from '@/lib/dates/isoDate';
import type { ChoiceId, ServiceId } from '@/lib/liturgy/liturgyPack';
import { createCollectionStore, useStoredEntry } from '../persistence';

const serviceChoicesSchema = z.object({ date: z.iso.date(), optionIds: z.record(z.string(), z.string()) });

/** The options that the user selected in each service, by choice id. Only the latest date is kept. */
export const serviceChoicesStore = createCollectionStore({
  name: 'serviceChoices',
  version: 1,
  schema: serviceChoicesSchema,
  isBackedUp: false,
});

function getOptionIds(
  choices: z.infer<typeof serviceChoicesSchema> | undefined,
  date: IsoDate,
): Record<string, string> {
  return choices?.date === date ? choices.optionIds : {};
}

export function useServiceChoices(serviceId: ServiceId, date: IsoDate): Record<string, string> {
  return getOptionIds(useStoredEntry(serviceChoicesStore, serviceId), date);
}

export function saveServiceChoice(
  serviceId: ServiceId,
  date: IsoDate,
  choiceId: ChoiceId,
  optionId: string,
): void {
  const previousOptionIds = getOptionIds(serviceChoicesStore.getEntry(serviceId), date);
  serviceChoicesStore.setEntry(serviceId, {
    date,
    optionIds: { ...previousOptionIds, [choiceId]: optionId },
  });
}
