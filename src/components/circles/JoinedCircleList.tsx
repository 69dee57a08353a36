import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { GuestPrompt } from '@/components/account/GuestPrompt';
import { LiveList } from '@/components/network/LiveList';
import { MessageState } from '@/components/ui/MessageState';
import { circlesStrings } from '@/constants/strings/circles';
import { useJoinedCircles } from '@/hooks/circles/useCircles';
import { useUid } from '@/store/network/session';
import { CircleCard } from './CircleCard';

export function JoinedCircleList(): ReactElement {
  const uid = useUid();
  const circles = useJoinedCircles();
  if (uid === null) return <GuestPrompt />;

  return (
    <LiveList
      query={circles}
      renderItem={(circle) => <CircleCard circle={circle} isUnread={circle.isUnread} />}
      emptyState={<MessageState icon={Users} {...circlesStrings.emptyJoined} />}
    />
  );
}
