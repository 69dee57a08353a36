import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BibleScreen } from '@/screens/bible/BibleScreen';
import { ChurchScreen } from '@/screens/home/ChurchScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MoreScreen } from '@/screens/home/MoreScreen';
import { PrayerScreen } from '@/screens/prayer/PrayerScreen';
import { TabBar } from './TabBar';

export const tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: { screen: HomeScreen, linking: '' },
    Bible: { screen: BibleScreen, linking: 'bible' },
    Church: { screen: ChurchScreen, linking: 'church' },
    Prayer: { screen: PrayerScreen, linking: 'prayer' },
    More: { screen: MoreScreen, linking: 'more' },
  },
});
