import { useNavigation } from '@react-navigation/native';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { QueryState } from '@/components/ui/QueryState';
import { Touchable } from '@/components/ui/Touchable';
import { usePackQuery } from '@/hooks/usePackQuery';
import { convertToCopticDate } from '@/lib/calendar/copticDate';
import type { IsoDate } from '@/lib/dates/isoDate';
import type { SaintLife } from '@/lib/synaxarium/synaxariumPack';
import { getBlockText } from '@/lib/text/blocks';
import { loadLives } from '@/repository/synaxarium';
import { getSaintAppearance } from './saintAppearance';

/** A card for each life of the day, with its opening lines. */
export function DayLives({ date }: { date: IsoDate }): ReactElement {
  const livesQuery = usePackQuery(['lives', date], (packReader) =>
    loadLives(packReader, convertToCopticDate(date)),
  );
  return (
    <QueryState query={livesQuery}>
      {(lives) => lives.map((life) => <LifeCard key={life.id} life={life} />)}
    </QueryState>
  );
}

function LifeCard({ life }: { life: SaintLife }): ReactElement {
  const navigation = useNavigation();
  const { icon, tone } = getSaintAppearance(life);
  return (
    <Touchable label={life.title} onPress={() => navigation.navigate('Saint', { saintId: life.id })}>
      <Card>
        <XStack gap={12} alignItems="center">
          <YStack padding={10} borderRadius="pill" backgroundColor={`${tone}Fill`}>
            <Icon icon={icon} color="text" />
          </YStack>
          <AppText variant="strong" style={{ flex: 1 }}>
            {life.title}
          </AppText>
        </XStack>
        <AppText variant="small" color="secondaryText" numberOfLines={3}>
          {getBlockText(life.blocks[0])}
        </AppText>
      </Card>
    </Touchable>
  );
}
