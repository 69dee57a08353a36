import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { DayStepper } from '@/components/calendar/DayStepper';
import { Banner } from '@/components/ui/Banner';
import { liturgyStrings } from '@/constants/strings/liturgy';
import { getChurchDay } from '@/lib/calendar/churchDay';
import { isInHolyWeek } from '@/lib/calendar/seasons';
import type { IsoDate } from '@/lib/dates/isoDate';

type ServiceDayHeaderProps = { date: IsoDate; onChange(date: IsoDate): void };

export function ServiceDayHeader({ date, onChange }: ServiceDayHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <YStack gap={8}>
      <DayStepper date={date} onChange={onChange} />
      {isInHolyWeek(getChurchDay(date)) && (
        <Banner
          tone="info"
          message={liturgyStrings.holyWeekNotice}
          action={{
            label: liturgyStrings.openHolyWeek,
            onPress: () => navigation.navigate('HolyWeek', { date }),
          }}
        />
      )}
    </YStack>
  );
}
