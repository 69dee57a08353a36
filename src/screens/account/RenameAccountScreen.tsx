import type { ReactElement } from 'react';
import { DisplayNameForm } from '@/components/account/DisplayNameForm';
import { GuestPrompt } from '@/components/account/GuestPrompt';
import { Screen } from '@/components/layout/Screen';
import { LiveQueryState } from '@/components/network/LiveQueryState';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { accountStrings } from '@/constants/strings/account';
import { useProfile } from '@/hooks/account/useProfile';
import { useCloseScreen } from '@/hooks/network/useCloseScreen';
import { useUid } from '@/store/network/session';

export function RenameAccountScreen(): ReactElement {
  const { closeScreen } = useCloseScreen();
  const uid = useUid();
  const profile = useProfile();
  const { title } = accountStrings.name;
  if (profile.data)
    return <DisplayNameForm title={title} currentName={profile.data.displayName} onSaved={closeScreen} />;

  return (
    <Screen title={title}>
      {uid === null ? (
        <GuestPrompt />
      ) : (
        <LiveQueryState query={profile}>
          <NotFoundState />
        </LiveQueryState>
      )}
    </Screen>
  );
}
