import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppearanceControls } from '@/components/settings/AppearanceControls';
import { FontPreview } from '@/components/settings/FontPreview';
import { settingsStrings } from '@/constants/strings/settings';

export function AppearanceScreen(): ReactElement {
  return (
    <ScrollScreen title={settingsStrings.appearance}>
      <FontPreview />
      <AppearanceControls />
    </ScrollScreen>
  );
}
