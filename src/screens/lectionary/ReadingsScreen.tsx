import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { DayStepper } from '@/components/calendar/DayStepper';
import { DayTitles } from '@/components/calendar/DayTitles';
import { ListControls } from '@/components/layout/ListControls';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { EveningBanner } from '@/components/lectionary/EveningBanner';
import { NextServiceLink } from '@/components/lectionary/NextServiceLink';
import { ServicePicker } from '@/components/lectionary/ServicePicker';
import { DocumentReader } from '@/components/reader/DocumentReader';
import { lectionaryStrings } from '@/constants/strings/lectionary';
import { useDateParameter } from '@/hooks/calendar/useDateParameter';
import { useCurrentDate } from '@/hooks/useClock';
import { usePackQuery } from '@/hooks/usePackQuery';
import { isSupportedDate } from '@/lib/calendar/dateRange';
import type { IsoDate } from '@/lib/dates/isoDate';
import { isEveService, type ServiceId } from '@/lib/lectionary/readings';
import { loadServiceText } from '@/repository/readingBlocks';

type ServiceReaderProps = { date: IsoDate; requestedServiceId?: string; onDateChange(date: IsoDate): void };

export function ReadingsScreen({
  route,
}: StaticScreenProps<{ date?: string; service?: string } | undefined>): ReactElement {
  const [date, setDate] = useDateParameter(route.params?.date);
  if (!isSupportedDate(date)) return <NotFoundScreen />;
  return <ServiceReader date={date} requestedServiceId={route.params?.service} onDateChange={setDate} />;
}

function ServiceReader({ date, requestedServiceId, onDateChange }: ServiceReaderProps): ReactElement {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const {
    data: text,
    error,
    refetch,
  } = usePackQuery(
    ['serviceText', date, requestedServiceId],
    (packReader) => loadServiceText(packReader, date, requestedServiceId),
    { keepsPreviousData: true },
  );
  const offersEveningService = date === currentDate && text && !isEveService(text.serviceId);

  function openService(service: ServiceId): void {
    navigation.dispatch(CommonActions.setParams({ service }));
  }

  return (
    <DocumentReader
      documentId={`readings/${text?.date}/${text?.serviceId}`}
      title={lectionaryStrings.title}
      blocks={{ data: text?.blocks, error, refetch }}
      listHeader={
        <YStack gap={8} paddingTop={4}>
          {offersEveningService && <EveningBanner />}
          <DayStepper date={date} onChange={onDateChange} />
          <DayTitles date={date} />
        </YStack>
      }
      listFooter={text && <NextServiceLink {...text} onChange={openService} />}
    >
      {text && (
        <ListControls>
          <ServicePicker {...text} onChange={openService} />
        </ListControls>
      )}
    </DocumentReader>
  );
}
