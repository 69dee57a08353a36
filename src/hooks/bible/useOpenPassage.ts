import { StackActions, useNavigation } from '@react-navigation/native';
import { formatPassageId, type Passage } from '@/lib/bible/passage';

/** Returns a function that opens the reader at a passage. Back returns to the current screen. */
export function useOpenPassage(): (passage: Passage) => void {
  const navigation = useNavigation();
  return (passage) =>
    navigation.dispatch(StackActions.push('Passage', { passageId: formatPassageId(passage) }));
}
