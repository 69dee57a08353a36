import { useServices } from '@/providers/ServicesProvider';
import { notificationPreferencesStore } from '@/store/reminders/preferences';

type Message = { id: string; title: string; body: string };

/** Returns a function that shows an inbox message as a notification, unless the user has turned those off. */
export function useMessageNotifier(): (message: Message) => void {
  const { notifications } = useServices();
  return ({ id, title, body }) => {
    if (notificationPreferencesStore.getValue().disabledKinds.includes('message')) return;

    // The message is in the inbox either way, so a failure is only logged.
    notifications
      .showNotification({ id: `message/${id}`, channel: 'message', title, body, link: 'inbox' })
      .catch((error: unknown) => console.warn(`message "${id}" was not shown as a notification`, error));
  };
}
