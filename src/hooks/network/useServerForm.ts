import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { type Control, type DefaultValues, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { shallow } from 'zustand/shallow';
import type { Failure } from '@/lib/network/failures';
import { type Draft, draftsStore, getDraftKey } from '@/store/network/drafts';
import { useUid } from '@/store/network/session';
import { createFormResolver } from '../createFormResolver';
import { type MemberClients, useServerAction } from './useServerAction';

export type FormStatus = {
  failure: Failure | null;
  isPending: boolean;
  /** True when the form opened on values that were typed earlier and not sent. */
  isDraftRestored: boolean;
  submitForm(): void;
  resetForm(): void;
};

export type ServerForm<Values extends Draft['values']> = FormStatus & { control: Control<Values> };

type ServerFormOptions<Values, Output> = {
  schema: z.ZodType<Values, Values>;
  initialValues: NoInfer<Values>;
  /** Stores unsent values under this name, for the current account alone. */
  draftName?: string;
  /** `idempotencyKey` stays the same until a write succeeds, across restarts too. */
  write(clients: MemberClients, values: Values, idempotencyKey: string): Promise<Output>;
  onSuccess?(output: Output): void;
};

/** A form that is validated with the server's schema and keeps its values until the server accepts them. */
export function useServerForm<Values extends Draft['values'], Output>({
  schema,
  initialValues,
  draftName,
  write,
  onSuccess,
}: ServerFormOptions<Values, Output>): ServerForm<Values> {
  const uid = useUid();
  const draftKey = draftName ? getDraftKey(uid, draftName) : null;
  const [restoredDraft, setRestoredDraft] = useState(() =>
    draftKey ? draftsStore.getEntry(draftKey) : undefined,
  );
  const [idempotencyKey, setIdempotencyKey] = useState(() => restoredDraft?.idempotencyKey ?? randomUUID());
  const [failure, setFailure] = useState<Failure | null>(null);

  const { control, handleSubmit, reset, getValues, subscribe } = useForm<Values>({
    resolver: createFormResolver(schema),
    defaultValues: { ...initialValues, ...restoredDraft?.values } as DefaultValues<Values>,
  });

  const saveDraft = useEffectEvent(() => {
    const values = getValues();
    if (!draftKey) return;
    if (shallow(values, initialValues)) draftsStore.removeEntry(draftKey);
    else draftsStore.setEntry(draftKey, { idempotencyKey, values });
  });

  useEffect(() => subscribe({ formState: { values: true }, callback: () => saveDraft() }), [subscribe]);

  function resetForm(): void {
    reset(initialValues);
    if (draftKey) draftsStore.removeEntry(draftKey);
    setRestoredDraft(undefined);
    setIdempotencyKey(randomUUID());
  }

  const { runAction, isPending } = useServerAction(
    (clients, values: Values) => write(clients, values, idempotencyKey),
    {
      onSuccess(output) {
        resetForm();
        onSuccess?.(output);
      },
      onFailure(newFailure) {
        if (newFailure.reason === 'idempotencyKeyReused') setIdempotencyKey(randomUUID());
        setFailure(newFailure);
      },
    },
  );

  function submitForm(): void {
    setFailure(null);
    void handleSubmit(runAction)();
  }

  return { control, failure, isPending, isDraftRestored: restoredDraft !== undefined, submitForm, resetForm };
}
