import { getDevAddress, LOOPBACK_HOST } from './address';

export const BASE_PORT = Number(process.env.DEV_BASE_PORT ?? 8100);

// Tests have their own ports, so they can run beside `npm run dev`.
export const UNIT_TEST_ADDRESS = getDevAddress(LOOPBACK_HOST, BASE_PORT + 20);
export const E2E_ADDRESS = getDevAddress(LOOPBACK_HOST, BASE_PORT + 40);
