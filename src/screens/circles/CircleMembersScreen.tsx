import type { StaticScreenProps } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { CircleLoader } from '@/components/circles/CircleLoader';
import { MemberOptionsSheet } from '@/components/circles/MemberOptionsSheet';
import { Screen } from '@/components/layout/Screen';
import { LiveList } from '@/components/network/LiveList';
import { PersonCard } from '@/components/network/PersonCard';
import { IconButton } from '@/components/ui/IconButton';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { circlesStrings } from '@/constants/strings/circles';
import { useMembers } from '@/hooks/circles/useCircles';
import type { Circle, Member } from '@/lib/network/records';
import { useUid } from '@/store/network/session';

const strings = circlesStrings.members;

export function CircleMembersScreen({ route }: StaticScreenProps<{ circleId: string }>): ReactElement {
  return (
    <CircleLoader circleId={route.params.circleId}>{(circle) => <MemberList circle={circle} />}</CircleLoader>
  );
}

function MemberList({ circle }: { circle: Circle }): ReactElement {
  const members = useMembers(circle.id);
  const isOwner = useUid() === circle.ownerUid;
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);

  return (
    <Screen title={strings.title}>
      <LiveList
        query={members}
        renderItem={(member) => (
          <PersonCard
            name={member.displayName}
            subtitle={member.role === 'owner' ? strings.owner : undefined}
          >
            {isOwner && member.role === 'member' && (
              <IconButton
                icon={Ellipsis}
                label={strings.formatOptionsLabel(member.displayName)}
                onPress={() => setSelectedMember(member)}
              />
            )}
          </PersonCard>
        )}
        emptyState={<NotFoundState />}
      />
      {selectedMember && (
        <MemberOptionsSheet member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </Screen>
  );
}
