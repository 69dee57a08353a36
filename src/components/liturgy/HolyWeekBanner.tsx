import { useNavigation } from '@react-navigation/native';
import Cross from 'lucide-react-native/icons/cross';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { liturgyStrings } from '@/constants/strings/liturgy';
import { getChurchDay } from '@/lib/calendar/churchDay';
import { isInHolyWeek } from '@/lib/calendar/seasons';
import type { IsoDate } from '@/lib/dates/isoDate';

export function HolyWeekBanner({ date }: { date: IsoDate }): ReactElement | null {
  const navigation = useNavigation();
  if (!isInHolyWeek(getChurchDay(date))) return null;

  return (
    <Banner
      tone="info"
      icon={Cross}
      message={liturgyStrings.holyWeekNotice}
      action={{
        label: liturgyStrings.openHolyWeek,
        onPress: () => navigation.navigate('HolyWeek', { date }),
      }}
    />
  );
}
