import { createStackNavigator } from '@react-navigation/stack';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { RootLayout } from './RootLayout';
import { atlasRoutes } from './routes/atlas';
import { bibleRoutes } from './routes/bible';
import { calendarRoutes } from './routes/calendar';
import { gamesRoutes } from './routes/games';
import { hymnsRoutes } from './routes/hymns';
import { liturgyRoutes } from './routes/liturgy';
import { mediaRoutes } from './routes/media';
import { networkRoutes } from './routes/network';
import { planRoutes } from './routes/plan';
import { remindersRoutes } from './routes/reminders';
import { settingsRoutes } from './routes/settings';
import { studyRoutes } from './routes/study';
import { tabs } from './tabs';

export const rootStack = createStackNavigator({
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
  screenOptions: { headerShown: false, cardStyle: { flex: 1 } },
  screens: {
    Tabs: tabs,
    ...atlasRoutes,
    ...bibleRoutes,
    ...calendarRoutes,
    ...gamesRoutes,
    ...hymnsRoutes,
    ...liturgyRoutes,
    ...mediaRoutes,
    ...networkRoutes,
    ...planRoutes,
    ...remindersRoutes,
    ...settingsRoutes,
    ...studyRoutes,
    NotFound: { screen: NotFoundScreen, linking: '*' },
  },
});

type RootStack = typeof rootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}
