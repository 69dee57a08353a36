import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { getSaintAppearance } from '@/components/synaxarium/saintAppearance';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HorizontalStrip } from '@/components/ui/HorizontalStrip';
import { Icon } from '@/components/ui/Icon';
import { QueryState } from '@/components/ui/QueryState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Touchable } from '@/components/ui/Touchable';
import { synaxariumStrings } from '@/constants/strings/synaxarium';
import { useSaints } from '@/hooks/synaxarium/useSaints';
import { useCurrentDate } from '@/hooks/useClock';
import type { Saint } from '@/lib/synaxarium/synaxariumPack';

const CARD_WIDTH = 240;

/** Today's commemorations under their own section title. */
export function SaintsStrip(): ReactElement {
  const saintsQuery = useSaints(useCurrentDate());
  return (
    <YStack gap={8}>
      <SectionTitle>{synaxariumStrings.today}</SectionTitle>
      <QueryState query={saintsQuery}>
        {(saints) =>
          saints.length === 1 ? (
            <SaintCard saint={saints[0]} />
          ) : (
            <HorizontalStrip>
              {saints.map((saint) => (
                <SaintCard key={saint.id} saint={saint} width={CARD_WIDTH} />
              ))}
            </HorizontalStrip>
          )
        }
      </QueryState>
    </YStack>
  );
}

function SaintCard({ saint, width }: { saint: Saint; width?: number }): ReactElement {
  const navigation = useNavigation();
  const { icon, tone } = getSaintAppearance(saint);
  return (
    <Touchable
      label={saint.title}
      onPress={() => navigation.navigate('Saint', { saintId: saint.id })}
      style={{ width }}
    >
      <Card
        flexGrow={1}
        flexDirection="row"
        alignItems="center"
        minHeight={76}
        padding={12}
        gap={12}
        borderColor={`${tone}Border`}
        backgroundColor={`${tone}Fill`}
      >
        <Icon icon={icon} size={26} color="text" />
        <AppText variant="label" numberOfLines={3} style={{ flex: 1 }}>
          {saint.title}
        </AppText>
      </Card>
    </Touchable>
  );
}
