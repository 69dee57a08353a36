import { z } from 'zod';
import {
  containsVerse,
  listVerseLocations,
  parsePassageIdOrThrow,
  type VerseLocation,
} from '@/lib/bible/passage';
import type { EntityPackName } from '@/lib/entities/entityPack';
import peopleTable from '../../data/acai/people.json';
import placesTable from '../../data/acai/places.json';

const passagesSchema = z.string().transform((passageIds) => passageIds.split(' ').map(parsePassageIdOrThrow));

const familySchema = z.strictObject({
  fatherId: z.string().nullable(),
  motherId: z.string().nullable(),
  spouseIds: z.array(z.string()),
  betrothedIds: z.array(z.string()),
  siblingIds: z.array(z.string()),
});

export type Family = z.infer<typeof familySchema>;

const overrideSchema = z
  .strictObject({
    isExcluded: z.literal(true),
    name: z.string(),
    qualifier: z.string(),
    addedAliases: z.array(z.string()),
    description: z.string(),
    /** English content ids of dictionary articles. An empty list leaves the entity without an article. */
    articleIds: z.array(z.string()),
    /** Keeps only the source's verses inside these passages. */
    onlyPassageIds: passagesSchema,
    removedPassageIds: passagesSchema,
    addedPassageIds: passagesSchema,
    isFemale: z.boolean(),
    family: familySchema.partial(),
    /** Longitude, then latitude. */
    coordinates: z.tuple([z.number(), z.number()]),
  })
  .partial();

export type EntityOverride = z.infer<typeof overrideSchema>;

const tableSchema = z.record(z.string(), overrideSchema);

export const OVERRIDES: Record<EntityPackName, Record<string, EntityOverride>> = {
  people: tableSchema.parse(peopleTable.overrides),
  places: tableSchema.parse(placesTable.overrides),
};

export function applyVerseOverrides(verses: VerseLocation[], override: EntityOverride): VerseLocation[] {
  const {
    onlyPassageIds: onlyPassages,
    removedPassageIds: removedPassages = [],
    addedPassageIds: addedPassages = [],
  } = override;
  return verses
    .filter((verse) => onlyPassages?.some((passage) => containsVerse(passage, verse)) ?? true)
    .filter((verse) => !removedPassages.some((passage) => containsVerse(passage, verse)))
    .concat(addedPassages.flatMap(listVerseLocations));
}
