import type { MediaServices } from '@/services/media';
import { createFakePackReader, type FakePacks } from '../fakePackSource';

export function createFakeMediaServices(packs: FakePacks): MediaServices {
  return { packReader: createFakePackReader(packs) };
}
