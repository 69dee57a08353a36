import path from 'node:path';
import { parsePassageId } from '@/lib/bible/passage';
import type { PackName } from '@/lib/packs/manifest';
import { type Block, getBlockText } from '@/lib/text/blocks';
import { createPackReader, type PackReader } from '@/services/packReader';
import { createDirectoryPackSource } from '../packDirectory';
import { PACKS_DIRECTORY } from '../paths';
import { packReader } from './builtPacks';

export const MAX_SCREEN_READ_BYTES = 2_000_000;

const MARKUP_PATTERN = /[<>{}*#]|&\w+[;؛]|https?:|ref\.ly/;

export async function readPackFiles<T>(packName: PackName, fileNamePrefix: string): Promise<T[]> {
  const files = (await packReader.findPackEntry(packName))?.files ?? [];
  const fileNames = files
    .map((file) => path.parse(file.path).name)
    .filter((name) => name.startsWith(fileNamePrefix));
  return Promise.all(fileNames.map((fileName) => packReader.readJson<T>(packName, fileName)));
}

export function listUnresolvedPassageIds(blocks: Block[]): string[] {
  return blocks
    .flatMap((block) => (block.type === 'paragraph' ? block.content : []))
    .flatMap((inline) =>
      typeof inline === 'string' || parsePassageId(inline.passageId) ? [] : inline.passageId,
    );
}

export function listMalformedTexts(blocks: Block[]): string[] {
  return blocks.map(getBlockText).filter((text) => text.trim() === '' || MARKUP_PATTERN.test(text));
}

/** Returns the bytes of pack files that `read` needs when nothing is cached. */
export async function countReadBytes(read: (packReader: PackReader) => Promise<unknown>): Promise<number> {
  const source = createDirectoryPackSource(PACKS_DIRECTORY);
  let byteCount = 0;

  async function readText(filePath: string): Promise<string> {
    const text = await source.readText(filePath);
    byteCount += Buffer.byteLength(text);
    return text;
  }

  await read(createPackReader([{ ...source, readText }]));
  return byteCount;
}
