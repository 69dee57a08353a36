import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { getChurchDay } from '@/lib/calendar/churchDay';
import type { IsoDate } from '@/lib/dates/isoDate';
import type { HolyWeekIndex } from '@/lib/liturgy/holyWeek';
import type { DocumentSummary } from '@/lib/liturgy/servicePacks';

type HolyWeekDaysProps = {
  index: HolyWeekIndex;
  /** A date outside Holy Week selects Palm Sunday. */
  initialDate: IsoDate;
};

export function HolyWeekDays({ index: { days, litany }, initialDate }: HolyWeekDaysProps): ReactElement {
  const navigation = useNavigation();
  const [easterOffset, setEasterOffset] = useState(getChurchDay(initialDate).easterOffset);
  const selectedDay = days.find((day) => day.easterOffset === easterOffset) ?? days[0];

  function renderService({ id, title }: DocumentSummary): ReactElement {
    return (
      <ListRow
        key={id}
        title={title}
        onPress={() => navigation.navigate('HolyWeekService', { serviceId: id })}
      />
    );
  }

  return (
    <>
      <ChipRow>
        {days.map((day) => (
          <Chip
            key={day.id}
            label={day.title}
            isSelected={day === selectedDay}
            onPress={() => setEasterOffset(day.easterOffset)}
          />
        ))}
      </ChipRow>
      {selectedDay.periods.map(({ title, services }) => (
        <ListGroup key={title} title={title}>
          {services.map(renderService)}
        </ListGroup>
      ))}
      <ListGroup>{renderService(litany)}</ListGroup>
    </>
  );
}
