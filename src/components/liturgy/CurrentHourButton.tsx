import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useClock } from '@/hooks/useClock';
import { getCurrentHourId, HOURS } from '@/lib/liturgy/hours';
import { HOUR_ICONS } from './hourIcons';

/** Opens the hour of the Agpeya for the time on the device's clock. It reads no pack. */
export function CurrentHourButton({
  variant = 'secondary',
}: Pick<ComponentProps<typeof Button>, 'variant'>): ReactElement {
  const navigation = useNavigation();
  const hourId = useClock(getCurrentHourId);
  return (
    <Button
      variant={variant}
      icon={HOUR_ICONS[hourId]}
      label={HOURS[hourId].title}
      onPress={() => navigation.navigate('AgpeyaHour', { hourId })}
    />
  );
}
