import { NavigationContainerRefContext, useLinkTo } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { useServices } from '@/providers/ServicesProvider';

/** Opens the link of a tapped notification, the one that launched the app included. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const linkTo = useLinkTo();
  const container = use(NavigationContainerRefContext);

  // On launch this hook's effects run before the navigator's, when an action would be dropped.
  const [isNavigationReady, setIsNavigationReady] = useState(() => container?.isReady());
  useEffect(() => container?.addListener('ready', () => setIsNavigationReady(true)), [container]);

  useEffect(() => {
    if (isNavigationReady) return notifications.subscribeToTaps((link) => linkTo(`/${link}`));
  }, [isNavigationReady, notifications, linkTo]);
}
