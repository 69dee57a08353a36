import { AboutScreen } from '@/screens/settings/AboutScreen';
import { AppearanceScreen } from '@/screens/settings/AppearanceScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

export const settingsRoutes = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  Appearance: { screen: AppearanceScreen, linking: 'settings/appearance' },
  Privacy: { screen: PrivacyScreen, linking: 'privacy' },
  About: { screen: AboutScreen, linking: 'about' },
};
