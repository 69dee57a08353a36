import { lectionaryStrings } from '@/constants/strings/lectionary';
import { liturgyStrings } from '@/constants/strings/liturgy';
import { getChurchDay } from '@/lib/calendar/churchDay';
import { isSynaxariumRead } from '@/lib/calendar/seasons';
import type { IsoDate } from '@/lib/dates/isoDate';
import type { Reading } from '@/lib/lectionary/readings';
import type { ChoiceSlot, ReadingSlot, ServiceId, ServicePart } from '@/lib/liturgy/liturgyPack';
import { hasFastPetition, selectSlotReadings } from '@/lib/liturgy/slotRules';
import type { Block } from '@/lib/text/blocks';
import type { PackReader } from '@/services/packReader';
import { loadReadings } from './lectionary';
import { loadReadingBlocks } from './readingBlocks';
import { loadSynaxariumBlocks } from './synaxarium';

/** Returns the service with the readings and saints of `isoDate`. `resolveChoices` fills the remaining slots. */
export async function loadLiturgyService(
  packReader: PackReader,
  serviceId: ServiceId,
  isoDate: IsoDate,
): Promise<(Block | ChoiceSlot)[]> {
  const day = getChurchDay(isoDate);
  const [parts, readings] = await Promise.all([
    packReader.readJson<ServicePart[]>('liturgy', serviceId),
    loadReadings(packReader, isoDate),
  ]);

  function fillPart(part: ServicePart): (Block | ChoiceSlot)[] | Promise<Block[]> {
    switch (part.type) {
      case 'readingSlot':
        return loadSlotBlocks(packReader, part, readings);
      case 'synaxariumSlot':
        if (isSynaxariumRead(day)) return loadSynaxariumBlocks(packReader, isoDate);
        return [{ type: 'rubric', text: liturgyStrings.noSynaxarium }];
      case 'fastingWeekdaySlot':
        return hasFastPetition(day, readings) ? part.blocks : [];
      default:
        return [part];
    }
  }

  return (await Promise.all(parts.map(fillPart))).flat();
}

async function loadSlotBlocks(
  packReader: PackReader,
  slot: ReadingSlot,
  dayReadings: Reading[],
): Promise<Block[]> {
  const readings = selectSlotReadings(slot, dayReadings);
  if (readings.length === 0 && slot.kind !== 'prophecy') {
    return [{ type: 'rubric', text: liturgyStrings.missingReadings[slot.kind] }];
  }

  const sections = readings.map(async (reading): Promise<Block[]> => [
    { type: 'heading', text: lectionaryStrings.formatReadingTitle(reading), isSubheading: true },
    ...(await loadReadingBlocks(packReader, reading)),
  ]);
  return (await Promise.all(sections)).flat();
}
