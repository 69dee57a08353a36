import type { PackName } from '@/lib/packs/manifest';
import type { PackReader } from '@/services/packReader';
import type { SourceId } from './sourceCatalog';

export type ImportContext = {
  /** Accepts only the importer's own `sourceIds`. */
  getSourceDirectory(sourceId: SourceId): string;
  /** Reads the packs in `packDependencies`. */
  packReader: PackReader;
};

export type PackContent = {
  recordCount: number;
  /** The JSON value of each file, by a name of lowercase letters, digits and underscores. */
  files: Record<string, unknown>;
};

/** The type of `importer` in `content/importers/<pack name>/index.ts`. */
export type PackImporter = {
  sourceIds: SourceId[];
  packDependencies?: PackName[];
  buildPack(context: ImportContext): Promise<PackContent>;
};
