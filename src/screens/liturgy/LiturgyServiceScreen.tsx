import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { LiturgyReader } from '@/components/liturgy/LiturgyReader';
import { isSupportedDate } from '@/lib/calendar/dateRange';
import { isServiceId } from '@/lib/liturgy/liturgyPack';
import { getDefaultServiceDate } from '@/lib/liturgy/serviceDate';

export function LiturgyServiceScreen({
  route,
}: StaticScreenProps<{ serviceId: string; date?: string }>): ReactElement {
  const navigation = useNavigation();
  // Read once, so that the readings do not change during a service that passes midnight.
  const [openedAt] = useState(() => new Date());
  const { serviceId } = route.params;
  if (!isServiceId(serviceId)) return <NotFoundScreen />;

  const date = route.params.date ?? getDefaultServiceDate(serviceId, openedAt);
  if (!isSupportedDate(date)) return <NotFoundScreen />;

  return (
    <LiturgyReader
      key={`${serviceId}/${date}`}
      serviceId={serviceId}
      date={date}
      onDateChange={(newDate) => navigation.navigate('LiturgyService', { serviceId, date: newDate })}
    />
  );
}
