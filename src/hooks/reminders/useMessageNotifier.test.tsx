import { renderHook } from '@testing-library/react-native';
import { ServicesProvider } from '@/providers/ServicesProvider';
import { notificationPreferencesStore } from '@/store/reminders/preferences';
import { createFakeNotifications } from '../../../dev/fakes/reminders/fakeNotifications';
import { useMessageNotifier } from './useMessageNotifier';

function notifyMessage(disabledKinds) {
  notificationPreferencesStore.state.setState({ value: { verseTime: null, disabledKinds } });
  const notifications = createFakeNotifications();
  const { result } = renderHook(useMessageNotifier, {
    wrapper: ({ children }) => <ServicesProvider services={{ notifications }}>{children}</ServicesProvider>,
  });
  result.current({ id: 'm1', title: 'عنوان', body: 'نص' });
  return notifications.shownNotifications;
}

it('shows a message with a link to the inbox', () => {
  expect(notifyMessage([])).toMatchObject([{ title: 'عنوان', body: 'نص', link: 'inbox' }]);
});

it('shows nothing when messages are switched off', () => {
  expect(notifyMessage(['message'])).toEqual([]);
});
