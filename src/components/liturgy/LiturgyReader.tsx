import { YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';
import { DayStepper } from '@/components/calendar/DayStepper';
import { DocumentReader } from '@/components/reader/DocumentReader';
import { OptionSheet } from '@/components/reader/OptionSheet';
import { liturgyStrings } from '@/constants/strings/liturgy';
import { usePackQuery } from '@/hooks/usePackQuery';
import { getChurchDay } from '@/lib/calendar/churchDay';
import type { IsoDate } from '@/lib/dates/isoDate';
import { getOpeningWords, resolveChoices } from '@/lib/liturgy/choices';
import type { ServiceId } from '@/lib/liturgy/liturgyPack';
import { selectSeasonalOptions } from '@/lib/liturgy/seasonalTexts';
import { loadLiturgyService } from '@/repository/liturgy';
import { saveServiceChoice, useServiceChoices } from '@/store/liturgy/serviceChoices';
import { HolyWeekBanner } from './HolyWeekBanner';

type LiturgyReaderProps = { serviceId: ServiceId; date: IsoDate; onDateChange(date: IsoDate): void };

export function LiturgyReader({ serviceId, date, onDateChange }: LiturgyReaderProps): ReactElement {
  const userChoices = useServiceChoices(serviceId, date);
  const selectedIds = { ...selectSeasonalOptions(getChurchDay(date)), ...userChoices };
  const [openChoiceId, setOpenChoiceId] = useState<string | null>(null);
  const {
    data: parts,
    error,
    refetch,
  } = usePackQuery(['liturgyService', serviceId, date], (packReader) =>
    loadLiturgyService(packReader, serviceId, date),
  );
  const openSlot = parts
    ?.filter((part) => part.type === 'choiceSlot')
    .find(({ choiceId }) => choiceId === openChoiceId);

  return (
    <DocumentReader
      isPrayer
      documentId={`liturgy/${serviceId}/${date}`}
      title={liturgyStrings.services[serviceId].title}
      blocks={{ data: parts && resolveChoices(parts, selectedIds), error, refetch }}
      listHeader={
        <YStack gap={8}>
          <DayStepper date={date} onChange={onDateChange} />
          <HolyWeekBanner date={date} />
        </YStack>
      }
      onChoicePress={setOpenChoiceId}
    >
      {openSlot && (
        <OptionSheet
          title={liturgyStrings.choiceTitles[openSlot.choiceId]}
          options={openSlot.options.map((option) => ({
            id: option.id,
            title: option.title,
            subtitle: getOpeningWords(option),
          }))}
          selectedId={selectedIds[openSlot.choiceId]}
          onSelect={(optionId) => saveServiceChoice(serviceId, date, openSlot.choiceId, optionId)}
          onClose={() => setOpenChoiceId(null)}
        />
      )}
    </DocumentReader>
  );
}
