import { signInWithCustomToken, signOut } from 'firebase/auth';
import type { FirebaseClients } from '@/services/network/firebase';
import type { HostedLogin } from '@/services/network/hostedLogin';
import { callFunction } from './writes';

/** The user stays a guest after closing the page, or when `signal` aborts at any step. */
export async function signIn(
  { auth, functions }: FirebaseClients,
  hostedLogin: HostedLogin,
  signal: AbortSignal,
): Promise<void> {
  const authorization = await hostedLogin.requestAuthorization();
  if (!authorization || signal.aborted) return;

  const { customToken } = await callFunction(functions, 'exchangeAuthorizationCode', authorization);
  if (signal.aborted) return;

  await signInWithCustomToken(auth, customToken);
  if (signal.aborted) await signOut(auth);
}
