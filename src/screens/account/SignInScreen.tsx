import HandHeart from 'lucide-react-native/icons/hand-heart';
import { type ReactElement, useEffect } from 'react';
import { DisplayNameForm } from '@/components/account/DisplayNameForm';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { FailureBanner } from '@/components/network/FailureBanner';
import { LiveQueryState } from '@/components/network/LiveQueryState';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { MessageState } from '@/components/ui/MessageState';
import { accountStrings } from '@/constants/strings/account';
import { commonStrings } from '@/constants/strings/common';
import { useProfile } from '@/hooks/account/useProfile';
import { type SignInState, useSignIn } from '@/hooks/account/useSignIn';
import { useCloseScreen } from '@/hooks/network/useCloseScreen';
import { useUid } from '@/store/network/session';

const strings = accountStrings.signIn;

/** Opens over the screen that needs an account, and returns to it. */
export function SignInScreen(): ReactElement {
  // Held here, because `EmailStep` unmounts as soon as there is a uid and that would cancel the sign-in.
  const signInState = useSignIn();
  return useUid() === null ? <EmailStep {...signInState} /> : <DisplayNameStep />;
}

function EmailStep({ isPending, failure, startSignIn, cancelSignIn }: SignInState): ReactElement {
  return (
    <ScrollScreen
      title={strings.title}
      footer={
        <>
          {failure && <FailureBanner failure={failure} onRetry={startSignIn} />}
          {isPending && <Button variant="secondary" label={commonStrings.cancel} onPress={cancelSignIn} />}
          <Button
            label={isPending ? strings.pending : strings.start}
            isBusy={isPending}
            onPress={startSignIn}
          />
        </>
      }
    >
      <MessageState icon={HandHeart} title={strings.heading} hint={strings.hint} />
      <AppText variant="small" color="mutedText" isCentered>
        {accountStrings.guestHint}
      </AppText>
    </ScrollScreen>
  );
}

/** Asks a new account for its name. The screen closes as soon as the account has one. */
function DisplayNameStep(): ReactElement {
  const { closeScreen } = useCloseScreen();
  const profile = useProfile();
  const hasDisplayName = Boolean(profile.data?.displayName);

  useEffect(() => {
    if (hasDisplayName) closeScreen();
  }, [hasDisplayName, closeScreen]);

  if (profile.data && !hasDisplayName) return <DisplayNameForm title={strings.nameHeading} />;
  return (
    <ScrollScreen title={strings.title}>
      <LiveQueryState query={profile}>
        <LoadingState />
      </LiveQueryState>
    </ScrollScreen>
  );
}
