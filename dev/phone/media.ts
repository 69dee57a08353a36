import type { MediaServices } from '@/services/media';
import { createNativeMediaServices } from '@/services/native/media';
import type { DevAddress } from '../address';
import { getMediaUrl } from '../fakes/media/mediaUrl';

export function createPhoneMediaServices(address: DevAddress): MediaServices {
  return createNativeMediaServices(getMediaUrl(address));
}
