import { useNavigation } from '@react-navigation/native';
import { useUid } from '@/store/network/session';

/** Returns a function that runs its argument for a member and opens Sign-in for a guest. */
export function useMemberGuard(): (action: () => void) => void {
  const navigation = useNavigation();
  const uid = useUid();
  return (action) => (uid === null ? navigation.navigate('SignIn') : action());
}
