import { useNavigation } from '@react-navigation/native';
import { onlineManager, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { commonStrings } from '@/constants/strings/common';
import { formatFailure } from '@/constants/strings/network';
import { classifyFailure, type Failure, isRetryable, OfflineError } from '@/lib/network/failures';
import { useServices } from '@/providers/ServicesProvider';
import type { FirebaseClients } from '@/services/network/firebase';
import { sessionStore } from '@/store/network/session';
import { showToast } from '@/store/toast';

export type MemberClients = FirebaseClients & { uid: string };

export type ServerAction<Input> = { runAction(input: Input): void; isPending: boolean };

type ServerActionOptions<Output> = {
  /** Also runs when the component has unmounted meanwhile. */
  onSuccess?(output: Output): void;
  /** Replaces the toast that reports a failure. */
  onFailure?(failure: Failure): void;
};

/**
 * A write by the signed-in user. A guest is sent to Sign-in, a second tap during the write is ignored, and an
 * offline write is refused at once and never queued.
 */
export function useServerAction<Input = void, Output = unknown>(
  write: (clients: MemberClients, input: Input) => Promise<Output>,
  { onSuccess, onFailure }: ServerActionOptions<Output> = {},
): ServerAction<Input> {
  const { getFirebase } = useServices();
  const navigation = useNavigation();

  // `isPending` changes only at the next render, which can come after the second tap.
  const isRunningRef = useRef(false);

  const { mutateAsync, isPending } = useMutation({
    async mutationFn({ uid, input }: { uid: string; input: Input }) {
      const firebase = getFirebase();
      if (!firebase || !onlineManager.isOnline()) throw new OfflineError();
      return write({ ...firebase, uid }, input);
    },
    onSuccess: (output) => onSuccess?.(output),
  });

  function reportFailure(error: unknown, onRetry: () => void): void {
    const failure = classifyFailure(error);
    if (failure.reason === 'unknown') console.warn('write failed', error);

    if (failure.reason === 'displayNameRequired') navigation.navigate('SignIn');
    else if (onFailure) onFailure(failure);
    else
      showToast(
        formatFailure(failure),
        isRetryable(failure) ? { label: commonStrings.retry, onPress: onRetry } : undefined,
      );
  }

  function runAction(input: Input): void {
    const { uid } = sessionStore.getValue();
    if (uid === null) return navigation.navigate('SignIn');
    if (isRunningRef.current) return;

    isRunningRef.current = true;
    mutateAsync({ uid, input })
      .catch((error: unknown) => reportFailure(error, () => runAction(input)))
      .finally(() => (isRunningRef.current = false));
  }

  return { runAction, isPending };
}
