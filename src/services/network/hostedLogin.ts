import type { CallableInput } from '@/lib/backend/callables';

export type HostedLogin = {
  /** Opens the sign-in page. Resolves with null when the user closes it. */
  requestAuthorization(): Promise<CallableInput<'exchangeAuthorizationCode'> | null>;
};
