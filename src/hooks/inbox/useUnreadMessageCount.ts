import { useLiveQuery } from '@/hooks/network/useLiveQuery';
import { watchLatestMessages } from '@/services/network/inbox';
import { readMessageIdsStore } from '@/store/network/messages';
import { useStoredValue } from '@/store/persistence';

/** Counts among the ten latest messages. */
export function useUnreadMessageCount(): number {
  const readIds = useStoredValue(readMessageIdsStore);
  const { data: messages = [] } = useLiveQuery(['latestMessages'], watchLatestMessages, {
    isPersisted: true,
    isDeferred: true,
  });
  return messages.filter(({ id }) => !readIds.includes(id)).length;
}
