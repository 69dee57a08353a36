import { signOut } from 'firebase/auth';
import { accountStrings } from '@/constants/strings/account';
import { formatFailure } from '@/constants/strings/network';
import { classifyFailure } from '@/lib/network/failures';
import { useServices } from '@/providers/ServicesProvider';
import { showToast } from '@/store/toast';

/** Signing out is local, so it works offline. */
export function useSignOut(): () => void {
  const { getFirebase } = useServices();
  return () => {
    const firebase = getFirebase();
    if (!firebase) return;
    signOut(firebase.auth).then(
      () => showToast(accountStrings.signedOut),
      (error: unknown) => showToast(formatFailure(classifyFailure(error))),
    );
  };
}
