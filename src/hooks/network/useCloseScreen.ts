import { StackActions, useNavigation } from '@react-navigation/native';

type CloseScreen = {
  closeScreen(): void;
  /** Opens the circle in place of this screen. */
  replaceWithCircle(circleId: string): void;
};

/** Navigation after a write. It does nothing when the user has left the screen during the write. */
export function useCloseScreen(): CloseScreen {
  const navigation = useNavigation();
  return {
    closeScreen() {
      if (navigation.isFocused()) navigation.goBack();
    },
    replaceWithCircle(circleId) {
      if (navigation.isFocused()) navigation.dispatch(StackActions.replace('Circle', { circleId }));
    },
  };
}
