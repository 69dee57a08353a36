import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { homeStrings } from '@/constants/strings/home';
import { settingsStrings } from '@/constants/strings/settings';

export function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollScreen title={homeStrings.tabs.more}>
      <ListGroup>
        <ListRow
          icon={Settings}
          title={settingsStrings.title}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
