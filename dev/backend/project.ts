import { FUNCTIONS_REGION } from '@/lib/backend/callables';
import type { DevAddress } from '../address';

/** The `demo-` prefix keeps the Firebase CLI and SDKs from contacting a real project. */
export const DEV_PROJECT_ID = 'demo-mangaleya';

export function getFunctionUrl({ host, ports }: DevAddress, functionName: string): string {
  return `http://${host}:${ports.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}
