import type { MediaServices } from '../../media';
import { createPackReader } from '../../packReader';
import { bundledPackSource } from '../bundledPackSource';

export function createNativeMediaServices(): MediaServices {
  return { packReader: createPackReader([bundledPackSource]) };
}
