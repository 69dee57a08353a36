import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ComposeButton } from '@/components/prayer/ComposeButton';
import { RequestFeed } from '@/components/prayer/RequestFeed';
import { prayerStrings } from '@/constants/strings/prayer';

export function MyRequestsScreen(): ReactElement {
  return (
    <Screen title={prayerStrings.myRequests} footer={<ComposeButton />}>
      <RequestFeed name="own" />
    </Screen>
  );
}
