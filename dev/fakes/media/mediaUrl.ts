import type { DevAddress } from '../../address';

export const MEDIA_ROUTE = '/media';

/** The asset server stands in for the media host. */
export function getMediaUrl({ host, ports }: DevAddress): string {
  return `http://${host}:${ports.assets}${MEDIA_ROUTE}`;
}
