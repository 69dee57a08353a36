import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { settingsStrings } from '@/constants/strings/settings';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollScreen title={settingsStrings.title}>
      <ListGroup>
        <ListRow
          icon={Type}
          title={settingsStrings.appearance}
          onPress={() => navigation.navigate('Appearance')}
        />
        <ListRow
          icon={Info}
          title={settingsStrings.about.title}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
