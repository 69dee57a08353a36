import type { Message } from '@/lib/network/messages';
import type { PushGateway } from '@/services/network/pushGateway';

export type FakePushGateway = PushGateway & { emitMessage(message: Message): void };

export function createFakePushGateway(): FakePushGateway {
  const listeners = new Set<(message: Message) => void>();
  return {
    registerDevice: async () => {},
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitMessage: (message) => listeners.forEach((listener) => listener(message)),
  };
}
