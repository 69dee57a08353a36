import { type ReactElement, useState } from 'react';
import { Stepper } from '@/components/calendar/Stepper';
import { OptionSheet } from '@/components/reader/OptionSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { lectionaryStrings } from '@/constants/strings/lectionary';
import type { IsoDate } from '@/lib/dates/isoDate';
import type { ServiceId } from '@/lib/lectionary/readings';

const MAX_SEGMENT_COUNT = 3;

export type ServicePickerProps = {
  date: IsoDate;
  serviceIds: ServiceId[];
  serviceId: ServiceId;
  onChange(serviceId: ServiceId): void;
};

/** Segments on an ordinary day, and a stepper for the many hours of a day of Holy Week. */
export function ServicePicker({ date, serviceIds, serviceId, onChange }: ServicePickerProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const names = Object.fromEntries(
    serviceIds.map((id) => [id, lectionaryStrings.formatServiceName(id, date)]),
  ) as Record<ServiceId, string>;
  if (serviceIds.length <= MAX_SEGMENT_COUNT) {
    return <SegmentedControl labels={names} value={serviceId} onChange={onChange} />;
  }

  const index = serviceIds.indexOf(serviceId);
  return (
    <>
      <Stepper
        title={names[serviceId]}
        previous={{
          label: lectionaryStrings.previousService,
          onPress: () => onChange(serviceIds[index - 1]),
          disabled: index === 0,
        }}
        next={{
          label: lectionaryStrings.nextService,
          onPress: () => onChange(serviceIds[index + 1]),
          disabled: index === serviceIds.length - 1,
        }}
        choose={{ label: lectionaryStrings.chooseService, onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <OptionSheet
          title={lectionaryStrings.chooseService}
          options={serviceIds.map((id) => ({ id, title: names[id] }))}
          selectedId={serviceId}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
