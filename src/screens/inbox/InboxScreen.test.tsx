import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';

const message = { id: 'm', recipientUid: 'mina', title: 'رسالة خاصة', body: 'نص', sentAt: 1 };

async function openSavedMessages(uid) {
  await renderApp('inbox', { entries: { 'savedMessages/m': message, 'session/value': { uid } } });
  fireEvent.press(screen.getByLabelText('المحفوظة'));
}

it('shows a saved personal message to its recipient', async () => {
  await openSavedMessages('mina');

  expect(await screen.findByText('رسالة خاصة')).toBeOnTheScreen();
});

it('hides a saved personal message from another account', async () => {
  await openSavedMessages('mariam');

  expect(await screen.findByText('لم تحفظ رسالة بعد')).toBeOnTheScreen();
});

it('asks for a connection in a build without Firebase settings', async () => {
  await renderApp('inbox');

  expect(await screen.findByText('يلزم الاتصال بالإنترنت')).toBeOnTheScreen();
});

it('shows a pushed message as a notification', async () => {
  const { pushGateway, notifications } = await renderApp('inbox');
  await screen.findByText('يلزم الاتصال بالإنترنت');

  await act(async () => pushGateway.emitMessage(message));

  expect(notifications.shownNotifications).toMatchObject([{ title: 'رسالة خاصة', link: 'inbox' }]);
});
