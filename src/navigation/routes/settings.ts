import { AboutScreen } from '@/screens/settings/AboutScreen';
import { AppearanceScreen } from '@/screens/settings/AppearanceScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

export const settingsRoutes = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  Appearance: { screen: AppearanceScreen, linking: 'settings/appearance' },
  About: { screen: AboutScreen, linking: 'about' },
};
