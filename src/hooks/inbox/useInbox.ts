import { type PagedQuery, usePagedQuery } from '@/hooks/network/usePagedQuery';
import type { Message } from '@/lib/network/messages';
import { watchInbox } from '@/repository/firestore/messages';

export function useInbox(): PagedQuery<Message> {
  return usePagedQuery(['inbox'], (firestore, cursors, uid) => watchInbox(firestore, uid, cursors), {
    isPersisted: true,
  });
}
