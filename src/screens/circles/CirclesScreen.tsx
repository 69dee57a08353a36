import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { DiscoverList } from '@/components/circles/DiscoverList';
import { JoinedCircleList } from '@/components/circles/JoinedCircleList';
import { ListControls } from '@/components/layout/ListControls';
import { Screen } from '@/components/layout/Screen';
import { ButtonRow } from '@/components/network/ButtonRow';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { circlesStrings } from '@/constants/strings/circles';
import { useMemberGuard } from '@/hooks/account/useMemberGuard';
import { useUid } from '@/store/network/session';

export function CirclesScreen(): ReactElement {
  const navigation = useNavigation();
  const runAsMember = useMemberGuard();
  const uid = useUid();
  const [listName, setListName] = useState<keyof typeof circlesStrings.lists>(
    uid === null ? 'discover' : 'joined',
  );

  return (
    <Screen
      title={circlesStrings.title}
      footer={
        <ButtonRow>
          <Button
            label={circlesStrings.form.createTitle}
            onPress={() => runAsMember(() => navigation.navigate('CreateCircle'))}
          />
          <Button
            variant="secondary"
            label={circlesStrings.joinByCode.title}
            onPress={() => navigation.navigate('JoinCircle')}
          />
        </ButtonRow>
      }
    >
      <ListControls>
        <SegmentedControl labels={circlesStrings.lists} value={listName} onChange={setListName} />
      </ListControls>
      {listName === 'joined' ? <JoinedCircleList /> : <DiscoverList />}
    </Screen>
  );
}
