import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { CircleCover } from '@/components/circles/CircleCover';
import { CircleLoader } from '@/components/circles/CircleLoader';
import { CircleOptionsSheet } from '@/components/circles/CircleOptionsSheet';
import { InviteCard } from '@/components/circles/InviteCard';
import { JoinButton } from '@/components/circles/JoinButton';
import { Screen } from '@/components/layout/Screen';
import { LiveList } from '@/components/network/LiveList';
import { ComposeButton } from '@/components/prayer/ComposeButton';
import { RequestCard } from '@/components/prayer/RequestCard';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { MessageState } from '@/components/ui/MessageState';
import { circlesStrings } from '@/constants/strings/circles';
import { useJoinedCircleIds } from '@/hooks/circles/useCircles';
import { useMarkSeen } from '@/hooks/network/useMarkSeen';
import { useCircleFeed } from '@/hooks/prayer/useFeed';
import type { Circle } from '@/lib/network/records';
import { markCircleSeen } from '@/repository/firestore/circles';
import { useUid } from '@/store/network/session';

export function CircleScreen({ route }: StaticScreenProps<{ circleId: string }>): ReactElement {
  return (
    <CircleLoader circleId={route.params.circleId}>{(circle) => <CirclePage circle={circle} />}</CircleLoader>
  );
}

function CirclePage({ circle }: { circle: Circle }): ReactElement {
  const navigation = useNavigation();
  const feed = useCircleFeed(circle.id);
  const joinedIds = useJoinedCircleIds();
  const isOwner = useUid() === circle.ownerUid;
  const [hasOptions, setHasOptions] = useState(false);

  // Only a member can load a private circle.
  const isMember = isOwner || circle.visibility === 'private' || joinedIds.includes(circle.id);
  useMarkSeen(isMember ? circle.lastRequestAt : null, (scope) => markCircleSeen(scope, circle.id));

  const header = (
    <YStack paddingTop={4} paddingBottom={6} gap={12}>
      <CircleCover circle={circle} />
      {circle.description !== '' && <AppText color="secondaryText">{circle.description}</AppText>}
      {isOwner && <InviteCard circle={circle} />}
      {isMember && (
        <ListGroup>
          <ListRow
            icon={Users}
            title={circlesStrings.members.title}
            onPress={() => navigation.navigate('CircleMembers', { circleId: circle.id })}
          />
        </ListGroup>
      )}
    </YStack>
  );

  return (
    <Screen
      title={circlesStrings.circle}
      actions={
        isMember && (
          <IconButton icon={Ellipsis} label={circlesStrings.options} onPress={() => setHasOptions(true)} />
        )
      }
      footer={isMember ? <ComposeButton circleId={circle.id} /> : <JoinButton circleId={circle.id} />}
    >
      <LiveList
        query={feed}
        header={header}
        renderItem={(request) => <RequestCard request={request} />}
        emptyState={<MessageState icon={HandHeart} {...circlesStrings.emptyFeed} />}
      />
      {hasOptions && (
        <CircleOptionsSheet circleId={circle.id} isOwner={isOwner} onClose={() => setHasOptions(false)} />
      )}
    </Screen>
  );
}
