import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { BlockView } from '@/components/reader/BlockView';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { HorizontalStrip } from '@/components/ui/HorizontalStrip';
import { ReadingText } from '@/components/ui/ReadingText';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { VirtualList } from '@/components/ui/VirtualList';
import { entityStrings } from '@/constants/strings/entities';
import { useOpenEntity } from '@/hooks/entities/useOpenEntity';
import type { EntityPackName } from '@/lib/entities/entityPack';
import type { Entity } from '@/repository/entities';

export type EntityOverviewProps = {
  packName: EntityPackName;
  entity: Entity;
  /** Follows the description. */
  children: ReactNode;
};

export function EntityOverview({ packName, entity, children }: EntityOverviewProps): ReactElement {
  return (
    <VirtualList
      data={entity.article}
      getItemType={(block) => block.type}
      renderItem={({ item }) => <BlockView block={item} />}
      ListHeaderComponent={
        <YStack paddingVertical={6} gap={8}>
          <DescriptionCard entity={entity} />
          {children}
          {entity.namesakes.length > 0 && <NamesakeStrip packName={packName} entity={entity} />}
          {entity.article.length > 0 && (
            <YStack>
              <SectionTitle>{entityStrings.article}</SectionTitle>
              <AppText variant="caption" color="mutedText">
                {entityStrings.articleNote}
              </AppText>
            </YStack>
          )}
        </YStack>
      }
    />
  );
}

function DescriptionCard({ entity }: { entity: Entity }): ReactElement {
  return (
    <Card backgroundColor="journal" paddingVertical={10} gap={4}>
      <YStack>
        <ReadingText scale={1.35} color="journalRule" isCentered>
          {entity.vocalizedName}
        </ReadingText>
        {entity.qualifier !== '' && (
          <AppText variant="label" color="mutedText" isCentered>
            {entity.qualifier}
          </AppText>
        )}
      </YStack>
      {entity.description.map((block, index) => (
        <BlockView key={index} block={block} />
      ))}
    </Card>
  );
}

function NamesakeStrip({ packName, entity }: Omit<EntityOverviewProps, 'children'>): ReactElement {
  const openEntity = useOpenEntity(packName);
  return (
    <YStack>
      <SectionTitle>{entityStrings.namesakes}</SectionTitle>
      <HorizontalStrip>
        {entity.namesakes.map(({ id, name, qualifier }) => (
          <Chip key={id} label={`${name} (${qualifier})`} onPress={() => openEntity(id)} />
        ))}
      </HorizontalStrip>
    </YStack>
  );
}
