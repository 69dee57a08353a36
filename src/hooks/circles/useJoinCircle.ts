import { circlesStrings } from '@/constants/strings/circles';
import { type ServerAction, useServerAction } from '@/hooks/network/useServerAction';
import { callFunction } from '@/repository/firestore/writes';
import { showToast } from '@/store/toast';

/** Joins the public circle with the given id. */
export function useJoinCircle(): ServerAction<string> {
  return useServerAction(
    ({ functions }, circleId: string) => callFunction(functions, 'joinPublicCircle', { circleId }),
    {
      onSuccess: () => showToast(circlesStrings.joined),
    },
  );
}
