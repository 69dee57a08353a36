import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { UserScope } from '@/repository/firestore/account';
import { useUid } from '@/store/network/session';
import { useFirebase } from './useFirebase';

/** Calls `markSeen` for each non-null `changedAt` that is on screen. A failure leaves the unread mark on. */
export function useMarkSeen(changedAt: number | null, markSeen: (scope: UserScope) => Promise<void>): void {
  const firestore = useFirebase()?.firestore;
  const uid = useUid();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const writeMark = useEffectEvent(markSeen);

  useEffect(() => {
    if (changedAt === null || !firestore || !uid || !isOnline || !isFocused) return;
    writeMark({ firestore, uid }).catch((error: unknown) => console.warn('seenAt was not saved', error));
  }, [changedAt, firestore, uid, isOnline, isFocused]);
}
