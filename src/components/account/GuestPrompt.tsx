import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { MessageState } from '@/components/ui/MessageState';
import { accountStrings } from '@/constants/strings/account';

/** Fills a `Screen` in place of content that needs an account. */
export function GuestPrompt(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <MessageState
        icon={UserRound}
        title={accountStrings.guestTitle}
        hint={accountStrings.guestHint}
        action={{ label: accountStrings.signIn.title, onPress: () => navigation.navigate('SignIn') }}
      />
    </ScrollBody>
  );
}
