import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { ListControls } from '@/components/layout/ListControls';
import { Screen } from '@/components/layout/Screen';
import { ComposeButton } from '@/components/prayer/ComposeButton';
import { RequestFeed } from '@/components/prayer/RequestFeed';
import { Chip } from '@/components/ui/Chip';
import { HorizontalStrip } from '@/components/ui/HorizontalStrip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { circlesStrings } from '@/constants/strings/circles';
import { prayerStrings } from '@/constants/strings/prayer';

export function PrayerScreen(): ReactElement {
  const navigation = useNavigation();
  const [feedName, setFeedName] = useState<keyof typeof prayerStrings.feeds>('all');
  return (
    <Screen title={prayerStrings.title} footer={<ComposeButton />}>
      <ListControls paddingBottom={0}>
        <SegmentedControl labels={prayerStrings.feeds} value={feedName} onChange={setFeedName} />
        <HorizontalStrip>
          <Chip icon={Users} label={circlesStrings.title} onPress={() => navigation.navigate('Circles')} />
          <Chip
            icon={ScrollText}
            label={prayerStrings.myRequests}
            onPress={() => navigation.navigate('MyRequests')}
          />
        </HorizontalStrip>
      </ListControls>
      <RequestFeed name={feedName} />
    </Screen>
  );
}
