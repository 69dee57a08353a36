import { createPackReader, type PackReader } from '@/services/packReader';
import { createDirectoryPackSource } from '../content/packDirectory';

/** Reads built packs in Node, for content tests and benchmarks. */
export function createDirectoryPackReader(directory: string): PackReader {
  return createPackReader([createDirectoryPackSource(directory)]);
}
