import { XStack } from '@tamagui/stacks';
import Check from 'lucide-react-native/icons/check';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { LiveList } from '@/components/network/LiveList';
import { Badge } from '@/components/ui/Badge';
import { MessageState } from '@/components/ui/MessageState';
import { circlesStrings } from '@/constants/strings/circles';
import { useJoinedCircleIds, usePublicCircles } from '@/hooks/circles/useCircles';
import { CircleCard } from './CircleCard';
import { JoinButton } from './JoinButton';

export function DiscoverList(): ReactElement {
  const circles = usePublicCircles();
  const joinedIds = useJoinedCircleIds();

  function renderAction(circleId: string): ReactElement {
    if (!joinedIds.includes(circleId)) return <JoinButton key={circleId} circleId={circleId} />;
    return (
      <XStack>
        <Badge tone="success" icon={Check} label={circlesStrings.member} />
      </XStack>
    );
  }

  return (
    <LiveList
      query={circles}
      renderItem={(circle) => <CircleCard circle={circle} action={renderAction(circle.id)} />}
      emptyState={<MessageState icon={Compass} {...circlesStrings.emptyDiscover} />}
    />
  );
}
