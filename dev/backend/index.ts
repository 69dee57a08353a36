import type { ServerStarter } from '../servers/runWithServers';

/** The servers that stand in for the Firebase project and its mail server, in start order. */
export const BACKEND_STARTERS: ServerStarter[] = [];
