import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { circlesStrings } from '@/constants/strings/circles';
import type { Circle } from '@/lib/network/records';
import { CircleCover } from './CircleCover';

type CircleCardProps = { circle: Circle; isUnread?: boolean; action?: ReactNode };

export function CircleCard({ circle, isUnread, action }: CircleCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card testID="circle-card" padding={10}>
      <Touchable
        label={isUnread ? `${circle.name}، ${circlesStrings.unread}` : circle.name}
        onPress={() => navigation.navigate('Circle', { circleId: circle.id })}
        style={{ gap: 8 }}
      >
        <CircleCover circle={circle} isUnread={isUnread} />
        {circle.description !== '' && (
          <AppText variant="small" color="secondaryText" numberOfLines={2} style={{ paddingHorizontal: 6 }}>
            {circle.description}
          </AppText>
        )}
      </Touchable>
      {action}
    </Card>
  );
}
