import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ServiceDocumentReader } from '@/components/liturgy/ServiceDocumentReader';
import { PageLinks } from '@/components/ui/PageLinks';
import { holyWeekStrings } from '@/constants/strings/liturgy';
import { usePackQuery } from '@/hooks/usePackQuery';
import { findNextService } from '@/lib/liturgy/holyWeek';
import { loadHolyWeekIndex } from '@/repository/serviceBooks';

export function HolyWeekServiceScreen({ route }: StaticScreenProps<{ serviceId: string }>): ReactElement {
  const navigation = useNavigation();
  const { serviceId } = route.params;
  const { data: index } = usePackQuery(['holyWeekIndex'], loadHolyWeekIndex);
  const nextService = index && findNextService(index, serviceId);
  const nextLink = nextService && {
    title: nextService.title,
    onPress: () => navigation.navigate('HolyWeekService', { serviceId: nextService.id }),
  };
  return (
    <ServiceDocumentReader
      book="holyWeek"
      documentId={serviceId}
      bookTitle={holyWeekStrings.title}
      listFooter={<PageLinks next={nextLink} />}
    />
  );
}
