import { parsePassageIdOrThrow } from '@/lib/bible/passage';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { PackReader } from '@/services/packReader';
import { readPassageText } from './verses';

type PassageTextCache = { packVersion?: number; textsById: Record<string, string> };

/** The key is outside the stores, so launch does not read it and a backup does not contain it. */
const CACHE_KEY = 'cache/passageTexts';

/**
 * Returns the text of each passage by id, and keeps those texts for the next call. Two months of daily verses
 * span megabytes of the Bible pack, and with the cache a launch reads only the days that are new.
 */
export async function loadCachedPassageTexts(
  packReader: PackReader,
  storage: KeyValueStorage,
  passageIds: string[],
): Promise<Record<string, string>> {
  const packVersion = (await packReader.findPackEntry('bible'))?.version;
  const storedJson = await storage.getItem(CACHE_KEY);
  const cache: PassageTextCache | null = JSON.parse(storedJson ?? 'null');
  const cachedTexts = cache && cache.packVersion === packVersion ? cache.textsById : {};

  // One file at a time, so that parsing them does not block the interface.
  const textsById: Record<string, string> = {};
  for (const id of passageIds) {
    textsById[id] = cachedTexts[id] ?? (await readPassageText(packReader, parsePassageIdOrThrow(id)));
  }

  const json = JSON.stringify({ packVersion, textsById } satisfies PassageTextCache);
  if (json !== storedJson) {
    await storage
      .setItem(CACHE_KEY, json)
      .catch((error: unknown) => console.warn(`"${CACHE_KEY}" was not written`, error));
  }
  return textsById;
}
