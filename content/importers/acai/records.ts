import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ImportContext } from '../../packImporter';

export type SourceContext = Pick<ImportContext, 'getSourceDirectory'>;

/** The fields of an ACAI file that the importers use. Ids carry a type prefix, as in `person:Aaron`. */
export type AcaiRecord = {
  id: string;
  primary_id: string;
  localizations: { arb: { preferred_label: string; descriptions?: { description: string }[] } };
  referred_to_as?: string[];
  /** `BBCCCVVV`, in the Hebrew and Greek verse numbering. */
  references?: string[];
  /** Each `aquifer` entry is `English content id|title|resource`. */
  alternate_sources?: { aquifer?: string[] };
  gender?: string;
  father?: string;
  mother?: string;
  partners?: string[];
  siblings?: string[];
  place_types?: Partial<Record<string, string[]>>;
  geocoordinates?: Partial<Record<string, { lat: string; lon: string }>>;
};

export function readAcaiRecords(context: SourceContext, collection: string): AcaiRecord[] {
  const directory = path.join(context.getSourceDirectory('acai'), collection, 'json');
  return readdirSync(directory)
    .sort()
    .map((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')));
}

export function removeTypePrefix(recordId: string): string {
  return recordId.slice(recordId.indexOf(':') + 1);
}
