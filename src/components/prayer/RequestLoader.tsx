import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { LiveQueryState } from '@/components/network/LiveQueryState';
import { MessageState } from '@/components/ui/MessageState';
import { prayerStrings } from '@/constants/strings/prayer';
import { useRequest } from '@/hooks/prayer/useRequest';
import { documentIdSchema } from '@/lib/backend/fields';
import type { PrayerRequest } from '@/lib/network/records';

type RequestLoaderProps = { requestId: string; children(request: PrayerRequest): ReactElement };

const strings = prayerStrings.request;

/** Renders the screen of a linked request, or the reason why it cannot be shown. */
export function RequestLoader(props: RequestLoaderProps): ReactElement {
  const isValidId = documentIdSchema.safeParse(props.requestId).success;
  return isValidId ? <RequestState key={props.requestId} {...props} /> : <NotFoundScreen />;
}

function RequestState({ requestId, children }: RequestLoaderProps): ReactElement {
  const query = useRequest(requestId);
  if (query.data) return children(query.data);

  return (
    <ScrollScreen title={strings.title}>
      <LiveQueryState query={query}>
        <MessageState icon={SearchX} title={strings.unavailable} hint={strings.unavailableHint} />
      </LiveQueryState>
    </ScrollScreen>
  );
}
