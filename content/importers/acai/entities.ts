import { formatPassageId, type VerseLocation } from '@/lib/bible/passage';
import type { EntityPackName } from '@/lib/entities/entityPack';
import { removeDiacritics } from '@/lib/search/normalization';
import { correctDescription } from './descriptions';
import { applyVerseOverrides, type EntityOverride, OVERRIDES } from './overrides';
import { type AcaiRecord, readAcaiRecords, removeTypePrefix, type SourceContext } from './records';
import { loadVerseConverter } from './versification';

/** A person or a place, merged from its ACAI records and its override. */
export type AcaiEntity = {
  id: string;
  /** The prefixed id of each record that is merged into the entity. */
  recordIds: string[];
  name: string;
  vocalizedName: string;
  qualifier: string;
  aliases: string[];
  /** Plain text. Empty where the source has none. */
  description: string;
  verses: VerseLocation[];
  /** The English content ids of the dictionary articles that may describe the entity. */
  articleIds: string[];
  record: AcaiRecord;
  override: EntityOverride;
};

/** A label is a name and an optional qualifier in parentheses. */
const LABEL_PATTERN = /^([^(]*)(?:\((.*)\))?/;

/** Articles about a book, a history or a tribe are linked too, but have another subject. */
const OTHER_SUBJECT_PATTERN =
  /\b(Books?|Gospel|Letters?|Epistle|Revelation|Apocalypse|History|Acts|Additions|Tribe) (of|to)\b/;

/** Needs the sources `acai` and `versification`. */
export function readAcaiEntities(context: SourceContext, packName: EntityPackName): AcaiEntity[] {
  const overrides = OVERRIDES[packName];
  const records = readAcaiRecords(context, packName);
  const groups = readAcaiRecords(context, 'groups');
  const convertVerse = loadVerseConverter(context);

  // A `Generic` record stands for any unnamed speaker.
  const primaryRecords = records.filter(
    ({ id, primary_id }) => id === primary_id && !id.includes(':Generic'),
  );
  return [...primaryRecords, ...createAddedRecords(overrides, primaryRecords)].flatMap((record) => {
    const override = overrides[removeTypePrefix(record.id)];
    if (override ? override.isExcluded : !record.references?.length) return [];

    const forms = records.filter(({ primary_id }) => primary_id === record.id);
    const references =
      packName === 'people' ? listPersonalReferences(record, groups) : (record.references ?? []);
    return createEntity(record, forms, references.map(convertVerse), override ?? {});
  });
}

function createAddedRecords(overrides: Record<string, EntityOverride>, records: AcaiRecord[]): AcaiRecord[] {
  const sourceIds = new Set(records.map(({ id }) => removeTypePrefix(id)));
  return Object.entries(overrides)
    .filter(([id]) => !sourceIds.has(id))
    .map(([id, { name }]) => {
      if (!name) throw new Error(`override "${id}" must match a primary ACAI record or have a name`);
      return { id, primary_id: id, localizations: { arb: { preferred_label: name } } };
    });
}

/** ACAI gives an ancestor, such as Judah, every verse that names his tribe. Those are left out. */
function listPersonalReferences(record: AcaiRecord, groups: AcaiRecord[]): string[] {
  const { references = [], referred_to_as: otherIds = [] } = record;
  const groupReferences = new Set(
    groups.filter(({ id }) => otherIds.includes(id)).flatMap((group) => group.references ?? []),
  );
  const personalReferences = references.filter((reference) => !groupReferences.has(reference));
  return personalReferences.length > 0 ? personalReferences : references;
}

/** `forms` are the records of each of the entity's names, such as Abraham and Abram. */
function createEntity(
  record: AcaiRecord,
  forms: AcaiRecord[],
  verses: VerseLocation[],
  override: EntityOverride,
): AcaiEntity {
  const label = parseLabel(record);
  const vocalizedName = override.name ?? label.name;
  const ownArticleIds = listArticleIds(record);
  const sourceDescription = record.localizations.arb.descriptions?.[0].description ?? '';
  return {
    id: removeTypePrefix(record.id),
    recordIds: forms.map(({ id }) => id),
    name: removeDiacritics(vocalizedName),
    vocalizedName,
    qualifier: override.qualifier ?? label.qualifier,
    aliases: [
      ...forms.map((form) => removeDiacritics(parseLabel(form).name)),
      ...(override.addedAliases ?? []),
    ],
    description: override.description ?? correctDescription(sourceDescription),
    verses: sortDistinctVerses(applyVerseOverrides(verses, override)),
    articleIds:
      override.articleIds ?? (ownArticleIds.length > 0 ? ownArticleIds : forms.flatMap(listArticleIds)),
    record,
    override,
  };
}

/** A qualifier that is a verse reference is dropped, because the source formats those inconsistently. */
function parseLabel(record: AcaiRecord): { name: string; qualifier: string } {
  const [, name, qualifier = ''] = LABEL_PATTERN.exec(record.localizations.arb.preferred_label) ?? [];
  return { name: name.trim(), qualifier: /\p{N}/u.test(qualifier) ? '' : removeDiacritics(qualifier) };
}

function listArticleIds(record: AcaiRecord): string[] {
  return (record.alternate_sources?.aquifer ?? [])
    .map((link) => link.split('|'))
    .filter(
      ([, title, resource]) => resource === 'TyndaleBibleDictionary' && !OTHER_SUBJECT_PATTERN.test(title),
    )
    .map(([articleId]) => articleId);
}

function sortDistinctVerses(verses: VerseLocation[]): VerseLocation[] {
  return [...new Map(verses.map((verse) => [formatPassageId(verse), verse])).values()].sort(
    (first, second) =>
      first.book - second.book || first.chapter - second.chapter || first.verse - second.verse,
  );
}
