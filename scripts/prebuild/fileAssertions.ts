import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';

export function assertFileExists(filePath: string): void {
  assert(existsSync(filePath), `${filePath} must exist`);
}

export function assertFileContains(filePath: string, expectedText: string): void {
  assert(readFileSync(filePath, 'utf8').includes(expectedText), `${filePath} must contain ${expectedText}`);
}
