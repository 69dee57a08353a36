import type { PackImporter } from '../../packImporter';
import { type AcaiEntity, readAcaiEntities } from '../acai/entities';
import { buildEntityFiles, ENTITY_SOURCE_IDS } from '../acai/entityFiles';
import { buildFamiliesById, resolveRelativeIds } from './family';

/** Matches the id of a person whom the Bible does not name, such as `FatherOfLazarus`. */
const UNNAMED_ID_PATTERN = /Of[A-Z]/;

export const importer: PackImporter = {
  sourceIds: ENTITY_SOURCE_IDS,
  async buildPack(context) {
    const entities = readAcaiEntities(context, 'people');
    const familiesById = buildFamiliesById(entities);

    const people = entities.map((entity) => {
      const isFemale = entity.override.isFemale ?? entity.record.gender === 'female';
      const father = entities.find(({ id }) => id === familiesById[entity.id].fatherId);
      return {
        ...entity,
        qualifier: entity.qualifier || formatPatronymic(father, isFemale),
        detailFields: { isFemale, relativeIds: resolveRelativeIds(entity.id, familiesById) },
      };
    });
    return { recordCount: people.length, files: buildEntityFiles(context, people) };
  },
};

function formatPatronymic(father: AcaiEntity | undefined, isFemale: boolean): string {
  if (!father || UNNAMED_ID_PATTERN.test(father.id)) return '';
  return `${isFemale ? 'ابنة' : 'ابن'} ${father.name}`;
}
