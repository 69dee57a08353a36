import type { ReactElement } from 'react';
import { AccountMenu } from '@/components/account/AccountMenu';
import { GuestPrompt } from '@/components/account/GuestPrompt';
import { Screen } from '@/components/layout/Screen';
import { accountStrings } from '@/constants/strings/account';
import { useUid } from '@/store/network/session';

export function AccountScreen(): ReactElement {
  const uid = useUid();
  return <Screen title={accountStrings.title}>{uid === null ? <GuestPrompt /> : <AccountMenu />}</Screen>;
}
