import { type Firestore, runTransaction, type Transaction } from 'firebase/firestore';
import { type Functions, httpsCallable } from 'firebase/functions';
import type { CallableInput, CallableName, CallableOutput } from '@/lib/backend/callables';

/** Fails when the server is unreachable. `setDoc` would queue the write and commit it later. */
export function commitWrite(firestore: Firestore, write: (transaction: Transaction) => void): Promise<void> {
  return runTransaction(firestore, async (transaction) => void write(transaction), { maxAttempts: 1 });
}

export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableOutput<Name>> {
  const { data } = await httpsCallable<CallableInput<Name>, CallableOutput<Name>>(functions, name)(input);
  return data;
}
