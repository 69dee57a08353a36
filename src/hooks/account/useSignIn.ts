import { onlineManager, useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { classifyFailure, type Failure, OfflineError } from '@/lib/network/failures';
import { useServices } from '@/providers/ServicesProvider';
import { signIn } from '@/repository/firestore/authentication';

export type SignInState = {
  isPending: boolean;
  failure: Failure | null;
  startSignIn(): void;
  cancelSignIn(): void;
};

/** Leaving the screen cancels a sign-in in progress. */
export function useSignIn(): SignInState {
  const { getFirebase, hostedLogin } = useServices();
  const controllerRef = useRef<AbortController | null>(null);

  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn(signal: AbortSignal) {
      const firebase = getFirebase();
      if (!firebase || !onlineManager.isOnline()) throw new OfflineError();
      await signIn(firebase, hostedLogin, signal);
    },
    onError: (cause) => console.warn('sign-in failed', cause),
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    isPending,
    failure: error && classifyFailure(error),
    startSignIn() {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      mutate(controllerRef.current.signal, { onSettled: () => (controllerRef.current = null) });
    },
    cancelSignIn() {
      controllerRef.current?.abort();
      controllerRef.current = null;
      reset();
    },
  };
}
