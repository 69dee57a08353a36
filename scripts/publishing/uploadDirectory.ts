import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { FileDigest } from '@/lib/media/fileDigest';
import { ROOT_DIRECTORY } from '../../content/paths';

export const DEFAULT_UPLOAD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist', 'upload');

export function computeDigest(bytes: Uint8Array): FileDigest {
  return { sizeBytes: bytes.length, sha256: createHash('sha256').update(bytes).digest('hex') };
}

/** Creates the missing directories of the path. */
export function writeNestedFile(directory: string, relativePath: string, content: Uint8Array | string): void {
  const filePath = path.join(directory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}
