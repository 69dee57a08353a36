import { z } from 'zod';

/** The format version of each pack that this app reads. A pack with another `schemaVersion` is ignored. */
export const PACK_SCHEMA_VERSIONS = {
  bible: 1,
  commentary: 1,
  crossReferences: 1,
  topics: 1,
  dictionary: 1,
  people: 1,
  places: 1,
  plan: 1,
  lectionary: 1,
  synaxarium: 1,
  agpeya: 1,
  liturgy: 1,
  holyWeek: 1,
  tasbeha: 1,
  library: 1,
  hymns: 1,
  games: 1,
} as const;

export type PackName = keyof typeof PACK_SCHEMA_VERSIONS;

export const PACK_NAMES = Object.keys(PACK_SCHEMA_VERSIONS) as PackName[];

/** Android derives a resource name from the path by lowercasing it and dropping other characters. */
const PACK_FILE_PATH_PATTERN = /^\w+\/[a-z0-9_]+\.pack$/;

export const packEntrySchema = z.object({
  version: z.int().positive(),
  schemaVersion: z.int().positive(),
  recordCount: z.int().nonnegative(),
  files: z.array(
    z.object({
      path: z.string().regex(PACK_FILE_PATH_PATTERN),
      sizeBytes: z.int().nonnegative(),
      sha256: z.string().regex(/^[0-9a-f]{64}$/),
    }),
  ),
});

export type PackEntry = z.infer<typeof packEntrySchema>;

export type PackManifest = { packs: Partial<Record<PackName, PackEntry>> };

export function getPackFilePath(packName: PackName, fileName: string): string {
  return `${packName}/${fileName}.pack`;
}

export class MissingPackError extends Error {
  constructor(readonly packName: PackName) {
    super(`pack "${packName}" is not installed`);
  }
}

/** The pack is installed but has no such file, as when a link carries an unknown id. */
export class MissingPackFileError extends Error {
  constructor(path: string) {
    super(`pack file "${path}" is not in the manifest`);
  }
}
