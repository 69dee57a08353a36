import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Grid, GridCell } from '@/components/ui/GridCell';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/layout';
import { holyWeekStrings } from '@/constants/strings/liturgy';
import { getChurchDay } from '@/lib/calendar/churchDay';
import type { IsoDate } from '@/lib/dates/isoDate';
import type { HolyWeekIndex, Period } from '@/lib/liturgy/holyWeek';
import type { DocumentSummary } from '@/lib/liturgy/servicePacks';

type HolyWeekDaysProps = {
  index: HolyWeekIndex;
  /** A date outside Holy Week selects Palm Sunday. */
  initialDate: IsoDate;
  initialPeriod: Period;
};

export function HolyWeekDays({
  index: { days, litany },
  initialDate,
  initialPeriod,
}: HolyWeekDaysProps): ReactElement {
  const navigation = useNavigation();
  const [easterOffset, setEasterOffset] = useState(getChurchDay(initialDate).easterOffset);
  const [period, setPeriod] = useState(initialPeriod);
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
      <Grid role="radiogroup" aria-label={holyWeekStrings.days}>
        {days.map((day) => (
          <GridCell
            key={day.id}
            label={day.title}
            columnCount={4}
            isSelected={day === selectedDay}
            onPress={() => setEasterOffset(day.easterOffset)}
          >
            <AppText
              variant="small"
              isCentered
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={{ paddingVertical: 4 }}
            >
              {day.title}
            </AppText>
          </GridCell>
        ))}
      </Grid>
      <SegmentedControl labels={holyWeekStrings.periods} value={period} onChange={setPeriod} />
      {selectedDay.periods
        .filter(({ id }) => id === period)
        .map(({ title, services }) => (
          <ListGroup key={title} title={title}>
            {services.map(renderService)}
          </ListGroup>
        ))}
      <ListGroup>{renderService(litany)}</ListGroup>
    </>
  );
}
