import { formatReference } from '@/lib/bible/referenceFormat';
import { formatDigits } from '@/lib/text/digits';
import type { AcaiEntity } from './entities';

type NamedEntity = Pick<AcaiEntity, 'name' | 'qualifier' | 'verses'>;

/** Makes each pair of name and qualifier unique, by adding the first verse and, failing that, a number. */
export function qualifyNamesakes<Entity extends NamedEntity>(entities: Entity[]): Entity[] {
  const entitiesWithVerse = extendAmbiguousQualifiers(entities, ({ verses }) => formatReference(verses[0]));
  return extendAmbiguousQualifiers(entitiesWithVerse, (_, ordinal) => `رقم ${formatDigits(ordinal)}`);
}

function extendAmbiguousQualifiers<Entity extends NamedEntity>(
  entities: Entity[],
  formatSuffix: (entity: Entity, ordinal: number) => string,
): Entity[] {
  return entities.map((entity) => {
    const namesakes = entities.filter(({ name }) => name === entity.name);
    const duplicates = namesakes.filter(
      ({ qualifier }) => !entity.qualifier || qualifier === entity.qualifier,
    );
    if (duplicates.length === 1) return entity;

    const suffix = formatSuffix(entity, duplicates.indexOf(entity) + 1);
    return { ...entity, qualifier: entity.qualifier ? `${entity.qualifier}، ${suffix}` : suffix };
  });
}
