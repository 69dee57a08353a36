import type { LiveQuery } from '@/hooks/network/useLiveQuery';
import { useMemberQuery } from '@/hooks/network/useMemberQuery';
import type { Profile } from '@/lib/network/records';
import { watchIsEditor, watchProfile } from '@/repository/firestore/account';

export function useProfile(): LiveQuery<Profile | null> {
  return useMemberQuery(['profile'], watchProfile, { isPersisted: true });
}

export function useIsEditor(): LiveQuery<boolean> {
  return useMemberQuery(['isEditor'], watchIsEditor);
}
