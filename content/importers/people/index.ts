import type { PackImporter } from '../../packImporter';
import { readAcaiEntities } from '../acai/entities';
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
      const { fatherId, motherId } = familiesById[entity.id];
      const parentId = [fatherId, motherId].find((id) => id && !UNNAMED_ID_PATTERN.test(id));
      const parent = entities.find(({ id }) => id === parentId);
      const parentage = parent ? `${isFemale ? 'ابنة' : 'ابن'} ${parent.name}` : '';
      return {
        ...entity,
        qualifier: entity.qualifier || parentage,
        detailFields: { isFemale, relativeIds: resolveRelativeIds(entity.id, familiesById) },
      };
    });
    return { recordCount: people.length, files: buildEntityFiles(context, people) };
  },
};
