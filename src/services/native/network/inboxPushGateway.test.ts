import { createFakeKeyValueStorage } from '../../../../dev/fakes/fakeKeyValueStorage';
import { createFakeLiveSource } from '../../../../dev/fakes/network/fakeLiveSource';
import { createInboxPushGateway } from './inboxPushGateway';

const message = { id: 'new', recipientUid: 'all', title: 'عنوان', body: 'نص', sentAt: 2000 };

beforeEach(() => jest.useFakeTimers({ now: 1000 }));

async function launchApp(storage = createFakeKeyValueStorage()) {
  const inbox = createFakeLiveSource();
  const gateway = createInboxPushGateway(inbox.source, storage);
  const deliveredIds = [];
  await gateway.registerDevice();
  gateway.onMessage(({ id }) => deliveredIds.push(id));
  return { storage, inbox, deliveredIds };
}

it('delivers a new message once', async () => {
  const { inbox, deliveredIds } = await launchApp();

  inbox.emitData([message]);
  inbox.emitData([message]);

  expect(deliveredIds).toEqual(['new']);
});

it('does not deliver messages from before the registration', async () => {
  const { inbox, deliveredIds } = await launchApp();

  inbox.emitData([{ ...message, sentAt: 999 }]);

  expect(deliveredIds).toEqual([]);
});

it('delivers at the next start what was sent while the app was closed', async () => {
  const { storage } = await launchApp();
  jest.setSystemTime(3000);
  const { inbox, deliveredIds } = await launchApp(storage);

  inbox.emitData([message]);

  expect(deliveredIds).toEqual(['new']);
});

it('does not deliver a message again after a restart', async () => {
  const firstLaunch = await launchApp();
  firstLaunch.inbox.emitData([message]);
  const { inbox, deliveredIds } = await launchApp(firstLaunch.storage);

  inbox.emitData([message]);

  expect(deliveredIds).toEqual([]);
});
