import type { ReactElement } from 'react';
import { SectionRows } from '@/components/home/SectionRows';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { settingsStrings } from '@/constants/strings/settings';

export function SettingsScreen(): ReactElement {
  return (
    <ScrollScreen title={settingsStrings.title}>
      <SectionRows sections={['Appearance', 'NotificationSettings']} />
      <SectionRows sections={['Backup', 'ContentSync', 'Account']} />
      <SectionRows sections={['Privacy', 'About']} />
    </ScrollScreen>
  );
}
