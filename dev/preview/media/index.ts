import type { MediaServices } from '@/services/media';
import { createPackReader } from '@/services/packReader';
import type { DevAddress } from '../../address';
import { createBundledPackSource } from '../bundledPackSource';

export function createPreviewMediaServices(address: DevAddress): MediaServices {
  return { packReader: createPackReader([createBundledPackSource(address)]) };
}
