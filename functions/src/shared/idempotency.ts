import { millisecondsInWeek } from 'date-fns/constants';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { database, getCollection } from './database';
import { RefusalError } from './refusalError';
import { hashText } from './tokens';

/** Twice the default, because one user's simultaneous calls all contend for their rate limit's document. */
const MAX_TRANSACTION_ATTEMPTS = 10;

/** Runs `operation` at most once per user and `input.idempotencyKey`. A repeat returns the first output. */
export function runIdempotentTransaction<Output extends object>(
  uid: string,
  input: { idempotencyKey: string },
  operation: (transaction: Transaction) => Promise<Output>,
): Promise<Output> {
  const keyRef = getCollection('idempotencyKeys', getCollection('users').doc(uid)).doc(input.idempotencyKey);
  const inputHash = hashText(JSON.stringify(input));

  return database.runTransaction(
    async (transaction) => {
      const earlierCall = (await transaction.get(keyRef)).data();
      if (earlierCall?.inputHash === inputHash) return earlierCall.output as Output;
      // Reporting success here would hide that the stored text, or its anonymity, is not what the user sent.
      if (earlierCall) {
        throw new RefusalError(
          'idempotencyKeyReused',
          `idempotencyKey "${keyRef.id}" was used with other input`,
        );
      }

      const output = await operation(transaction);
      const expiresAt = Timestamp.fromMillis(Date.now() + millisecondsInWeek);
      transaction.create(keyRef, { inputHash, output, expiresAt });
      return output;
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
  );
}
