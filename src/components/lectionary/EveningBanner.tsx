import { useNavigation } from '@react-navigation/native';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { lectionaryStrings } from '@/constants/strings/lectionary';
import { useEveningService } from '@/hooks/lectionary/useEveningService';
import { useCurrentDate } from '@/hooks/useClock';
import { addDaysToIsoDate } from '@/lib/dates/isoDate';

export function EveningBanner(): ReactElement | null {
  const navigation = useNavigation();
  const nextDate = addDaysToIsoDate(useCurrentDate(), 1);
  const eveningService = useEveningService();
  if (!eveningService) return null;

  return (
    <Banner
      tone="info"
      icon={MoonStar}
      message={lectionaryStrings.formatEveningOffer(nextDate, eveningService.service)}
      action={{
        label: lectionaryStrings.openEveningService,
        onPress: () => navigation.navigate('Readings', eveningService),
      }}
    />
  );
}
