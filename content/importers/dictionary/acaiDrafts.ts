import { createEntryKey } from '@/lib/dictionary/titleSearch';
import corrections from '../../data/dictionary/corrections.json';
import type { ImportContext } from '../../packImporter';
import { convertDescriptionToBlocks, correctDescription } from '../acai/descriptions';
import { type EntityOverride, OVERRIDES } from '../acai/overrides';
import { type AcaiRecord, readAcaiRecords, removeTypePrefix } from '../acai/records';
import { formatArticleText } from '../aquifer/typography';
import type { Draft } from './records';

const TERM_COLLECTIONS = ['deities', 'keyterms', 'realia', 'flora', 'fauna', 'groups'];

/** Describes a role in ACAI's annotation, such as "a group of singers who take part in a text". */
const PLACEHOLDER_PATTERN = /شارك\S* في (نص|أحد النصوص)/;

/** A slip inside an Arabic word, or the letter of a half verse, as in `8:16a`. */
const STRAY_LATIN_PATTERN = /(?<=[\d\u0621-\u0652])[A-Za-z]+/g;

export function readAcaiDrafts(context: ImportContext): Draft[] {
  const entityDrafts = (['people', 'places'] as const).flatMap((collection) =>
    readAcaiRecords(context, collection).flatMap(
      (record) => createDraft(record, OVERRIDES[collection][removeTypePrefix(record.id)]) ?? [],
    ),
  );
  const termRecords = TERM_COLLECTIONS.flatMap((collection) => readAcaiRecords(context, collection));
  return [...termRecords.flatMap((record) => createDraft(record) ?? []), ...entityDrafts];
}

/** Returns null for a record that defines nothing. A `Generic` record stands for any unnamed speaker. */
function createDraft({ id, localizations }: AcaiRecord, override: EntityOverride = {}): Draft | null {
  const { preferred_label: label, descriptions } = localizations.arb;
  const title = formatArticleText(override.name ?? label.replace(STRAY_LATIN_PATTERN, '')).trim();
  const description =
    override.description ??
    correctDescription(descriptions?.[0].description.replace(STRAY_LATIN_PATTERN, '') ?? '');

  const isExcluded = override.isExcluded || id.includes(':Generic') || id in corrections.exclusionsByAcaiId;
  const onlyRepeatsTitle = createEntryKey(title).includes(createEntryKey(description));
  if (isExcluded || onlyRepeatsTitle || PLACEHOLDER_PATTERN.test(description)) return null;
  return { source: 'acai', title, blocks: convertDescriptionToBlocks(description), linkedTitles: [] };
}
