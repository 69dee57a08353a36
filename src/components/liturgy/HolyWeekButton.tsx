import { useNavigation } from '@react-navigation/native';
import Cross from 'lucide-react-native/icons/cross';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { holyWeekStrings } from '@/constants/strings/liturgy';

/** Opens the Holy Week book at the services for the time on the device's clock. */
export function HolyWeekButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button icon={Cross} label={holyWeekStrings.title} onPress={() => navigation.navigate('HolyWeek')} />
  );
}
