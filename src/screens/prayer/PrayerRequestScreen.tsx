import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RequestLoader } from '@/components/prayer/RequestLoader';
import { RequestThread } from '@/components/prayer/RequestThread';

export function PrayerRequestScreen({ route }: StaticScreenProps<{ requestId: string }>): ReactElement {
  return (
    <RequestLoader requestId={route.params.requestId}>
      {(request) => <RequestThread request={request} />}
    </RequestLoader>
  );
}
