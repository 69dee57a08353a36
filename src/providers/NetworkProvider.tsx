import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { onAuthStateChanged } from 'firebase/auth';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { usePushMessages } from '@/hooks/inbox/usePushMessages';
import { FirebaseContext } from '@/hooks/network/useFirebase';
import { useHasFirstScreenLoaded } from '@/hooks/useHasFirstScreenLoaded';
import { useIsOnline } from '@/hooks/useIsOnline';
import { moveGuestDrafts } from '@/store/network/drafts';
import { createCachePersister, openAccountCache } from '@/store/network/queryCache';
import { sessionStore, useUid } from '@/store/network/session';
import { useServices } from './ServicesProvider';

/** Loads Firebase, follows the signed-in account, and keeps that account's query cache in storage. */
export function NetworkProvider({ children }: { children: ReactNode }): ReactElement {
  const { getFirebase, keyValueStorage } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const uid = useUid();
  const isOnline = useIsOnline();
  const hasFirstScreenLoaded = useHasFirstScreenLoaded();
  const [isFirebaseRequested, setIsFirebaseRequested] = useState(false);
  const [persister] = useState(() => createCachePersister(keyValueStorage));

  // Loading the SDK blocks the JavaScript thread, so only a screen that needs the server starts it early.
  const shouldLoadFirebase = isFirebaseRequested || hasFirstScreenLoaded;
  const loader = useMemo(
    () => ({
      firebase: shouldLoadFirebase ? getFirebase() : undefined,
      requestFirebase: () => setIsFirebaseRequested(true),
    }),
    [shouldLoadFirebase, getFirebase],
  );
  const { firebase } = loader;

  useEffect(() => {
    if (!firebase) return;
    return onAuthStateChanged(firebase.auth, (user) => {
      const previousUid = sessionStore.getValue().uid;
      const nextUid = user?.uid ?? null;
      if (nextUid === previousUid) return;

      // An open screen may hold text that the previous account typed.
      if (previousUid !== null) navigation.dispatch(StackActions.popTo('Tabs'));
      if (nextUid !== null) moveGuestDrafts(nextUid);
      sessionStore.setValue({ uid: nextUid });
    });
  }, [firebase, navigation]);

  useEffect(() => {
    const openedCache = openAccountCache(queryClient, persister, uid);
    return () => void openedCache.then((stopSaving) => stopSaving());
  }, [queryClient, persister, uid]);

  usePushMessages(firebase !== undefined && isOnline);

  return <FirebaseContext value={loader}>{children}</FirebaseContext>;
}
