export const TRANSFER_FAILURES = ['network', 'notFound', 'checksum', 'storage'] as const;

export type TransferFailure = (typeof TRANSFER_FAILURES)[number];

export class TransferError extends Error {
  constructor(
    readonly failure: TransferFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** `fetch` and Firestore reject with their own error types, which all count as network failures. */
export function getTransferFailure(error: unknown): TransferFailure {
  return error instanceof TransferError ? error.failure : 'network';
}
