import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { GuestPrompt } from '@/components/account/GuestPrompt';
import { Screen } from '@/components/layout/Screen';
import { LiveList } from '@/components/network/LiveList';
import { PersonCard } from '@/components/network/PersonCard';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { accountStrings } from '@/constants/strings/account';
import { useServerAction } from '@/hooks/network/useServerAction';
import { useBlockedUsers } from '@/hooks/prayer/useBlockedUsers';
import type { BlockedUser } from '@/lib/network/records';
import { unblockUser } from '@/repository/firestore/account';
import { useUid } from '@/store/network/session';

const strings = accountStrings.blocked;

export function BlockedUsersScreen(): ReactElement {
  const uid = useUid();
  const blockedUsers = useBlockedUsers();
  return (
    <Screen title={strings.title}>
      {uid === null ? (
        <GuestPrompt />
      ) : (
        <LiveList
          query={blockedUsers}
          renderItem={(user) => <BlockedUserCard key={user.id} user={user} />}
          emptyState={<MessageState icon={Ban} title={strings.empty} hint={strings.emptyHint} />}
        />
      )}
    </Screen>
  );
}

function BlockedUserCard({ user }: { user: BlockedUser }): ReactElement {
  const { runAction, isPending } = useServerAction(unblockUser);
  return (
    <PersonCard name={user.displayName}>
      <Button
        variant="secondary"
        label={strings.unblock}
        isBusy={isPending}
        onPress={() => runAction(user.id)}
      />
    </PersonCard>
  );
}
