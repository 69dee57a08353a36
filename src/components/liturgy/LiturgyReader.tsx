import { type ReactElement, useState } from 'react';
import { DocumentReader } from '@/components/reader/DocumentReader';
import { liturgyStrings } from '@/constants/strings/liturgy';
import { usePackQuery } from '@/hooks/usePackQuery';
import { getChurchDay } from '@/lib/calendar/churchDay';
import type { IsoDate } from '@/lib/dates/isoDate';
import { resolveChoices, type SelectedOptionIds } from '@/lib/liturgy/choices';
import type { ServiceId } from '@/lib/liturgy/liturgyPack';
import { selectSeasonalOptions } from '@/lib/liturgy/seasonalTexts';
import { loadLiturgyService } from '@/repository/liturgy';
import { ChoiceSheet } from './ChoiceSheet';
import { ServiceDayHeader } from './ServiceDayHeader';

type LiturgyReaderProps = { serviceId: ServiceId; date: IsoDate; onDateChange(date: IsoDate): void };

export function LiturgyReader({ serviceId, date, onDateChange }: LiturgyReaderProps): ReactElement {
  const [selectedIds, setSelectedIds] = useState<SelectedOptionIds>(() =>
    selectSeasonalOptions(getChurchDay(date)),
  );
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
      listHeader={<ServiceDayHeader date={date} onChange={onDateChange} />}
      onChoicePress={setOpenChoiceId}
    >
      {openSlot && (
        <ChoiceSheet
          slot={openSlot}
          selectedId={selectedIds[openSlot.choiceId]}
          onSelect={(optionId) => {
            setSelectedIds({ ...selectedIds, [openSlot.choiceId]: optionId });
            setOpenChoiceId(null);
          }}
          onClose={() => setOpenChoiceId(null)}
        />
      )}
    </DocumentReader>
  );
}
