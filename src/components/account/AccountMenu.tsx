import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import Ban from 'lucide-react-native/icons/ban';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Avatar } from '@/components/network/Avatar';
import { ConfirmActionSheet } from '@/components/network/ConfirmActionSheet';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { accountStrings } from '@/constants/strings/account';
import { circlesStrings } from '@/constants/strings/circles';
import { prayerStrings } from '@/constants/strings/prayer';
import { deleteAccount } from '@/hooks/account/deleteAccount';
import { useIsEditor, useProfile } from '@/hooks/account/useProfile';
import { useSignOut } from '@/hooks/account/useSignOut';

export function AccountMenu(): ReactElement {
  const navigation = useNavigation();
  const { data: profile } = useProfile();
  const { data: isEditor } = useIsEditor();
  const signOut = useSignOut();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <ScrollBody>
      <YStack paddingVertical={8} gap={8} alignItems="center">
        <Avatar name={profile?.displayName} isLarge />
        <AppText variant="heading" isCentered>
          {profile ? (profile.displayName ?? accountStrings.name.missing) : ' '}
        </AppText>
      </YStack>
      <ListGroup>
        <ListRow
          icon={Pencil}
          title={accountStrings.name.title}
          onPress={() => navigation.navigate('RenameAccount')}
        />
        <ListRow
          icon={ScrollText}
          title={prayerStrings.myRequests}
          onPress={() => navigation.navigate('MyRequests')}
        />
        <ListRow icon={Users} title={circlesStrings.title} onPress={() => navigation.navigate('Circles')} />
        <ListRow
          icon={Ban}
          title={accountStrings.blocked.title}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        {isEditor && (
          <ListRow
            icon={ShieldCheck}
            title={prayerStrings.moderation.title}
            onPress={() => navigation.navigate('ReportQueue')}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow icon={LogOut} title={accountStrings.signOut} onPress={signOut} />
        <ListRow
          icon={Trash}
          title={accountStrings.deletion.title}
          isDestructive
          onPress={() => setIsDeleting(true)}
        />
      </ListGroup>
      {isDeleting && (
        <ConfirmActionSheet
          texts={accountStrings.deletion}
          write={deleteAccount}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </ScrollBody>
  );
}
