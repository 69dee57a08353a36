import type { Unsubscribe } from '@/lib/network/liveSource';
import type { Message } from '@/lib/network/messages';

/** The app calls both functions again after each change of account. */
export type PushGateway = {
  /** Makes this device a recipient of later messages. Repeating the call changes nothing. */
  registerDevice(): Promise<void>;
  /** Reports each message for the current account once. Requires `registerDevice`. */
  onMessage(listener: (message: Message) => void): Unsubscribe;
};
