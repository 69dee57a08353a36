import { z } from 'zod';
import type { LiveSource } from '@/lib/network/liveSource';
import type { Message } from '@/lib/network/messages';
import { subscribeWithRetry } from '@/lib/network/subscribeWithRetry';
import type { KeyValueStorage } from '../../keyValueStorage';
import type { PushGateway } from '../../network/pushGateway';

const STORAGE_KEY = 'pushRegistration';
const MAX_DELIVERED_ID_COUNT = 200;

const registrationSchema = z.object({ registeredAt: z.number(), deliveredIds: z.array(z.string()) });

/** Without a push vendor, messages arrive through the inbox: while the app runs, or at its next start. */
export function createInboxPushGateway(inbox: LiveSource<Message[]>, storage: KeyValueStorage): PushGateway {
  let registration: z.infer<typeof registrationSchema> = { registeredAt: Date.now(), deliveredIds: [] };

  function saveRegistration(): Promise<void> {
    return storage.setItem(STORAGE_KEY, JSON.stringify(registration));
  }

  function takeUndeliveredMessages(messages: Message[]): Message[] {
    const { registeredAt, deliveredIds } = registration;
    const newMessages = messages.filter(
      ({ id, sentAt }) => sentAt >= registeredAt && !deliveredIds.includes(id),
    );
    if (newMessages.length === 0) return [];

    const allIds = [...newMessages.map(({ id }) => id), ...deliveredIds];
    registration = { registeredAt, deliveredIds: allIds.slice(0, MAX_DELIVERED_ID_COUNT) };
    saveRegistration().catch((error: unknown) => console.warn('delivered message ids were not saved', error));
    return newMessages;
  }

  return {
    async registerDevice() {
      const storedText = await storage.getItem(STORAGE_KEY);
      if (storedText === null) await saveRegistration();
      else registration = registrationSchema.parse(JSON.parse(storedText));
    },
    onMessage: (listener) =>
      subscribeWithRetry(inbox, {
        onData: (messages) => takeUndeliveredMessages(messages).forEach((message) => listener(message)),
        onTimeout() {},
        onError: (error) => console.warn('inbox subscription failed', error),
      }),
  };
}
