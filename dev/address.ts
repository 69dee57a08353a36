const PORT_NAMES = [
  'app',
  'assets',
  'auth',
  'firestore',
  'firestoreWebSocket',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'smtp',
  'mailbox',
] as const;

export type DevAddress = { host: string; ports: Record<(typeof PORT_NAMES)[number], number> };

export const LOOPBACK_HOST = '127.0.0.1';

/** The development servers listen on consecutive ports from `basePort`. */
export function getDevAddress(host: string, basePort: number): DevAddress {
  const ports = Object.fromEntries(PORT_NAMES.map((name, index) => [name, basePort + index]));
  return { host, ports: ports as DevAddress['ports'] };
}
