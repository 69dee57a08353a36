import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { MessageState } from '@/components/ui/MessageState';
import { QueryState } from '@/components/ui/QueryState';
import { commonStrings } from '@/constants/strings/common';
import { networkStrings } from '@/constants/strings/network';
import type { LiveQuery } from '@/hooks/network/useLiveQuery';

type LiveQueryStateProps = { query: Omit<LiveQuery<unknown>, 'setData'>; children: ReactNode };

/** Renders its children once the query has data, and until then its offline, loading or failed state. */
export function LiveQueryState({ query, children }: LiveQueryStateProps): ReactNode {
  if (query.data !== undefined) return children;
  if (!query.isOffline) return <QueryState query={query}>{() => children}</QueryState>;
  return (
    <MessageState
      icon={WifiOff}
      title={commonStrings.connectionNeeded}
      hint={networkStrings.offlineHint}
      action={{ label: commonStrings.retry, onPress: query.refetch }}
    />
  );
}
