import type { ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { settingsStrings } from '@/constants/strings/settings';
import { updateSettings, useSettings } from '@/store/settings';

export function ThemeControl(): ReactElement {
  const settings = useSettings();
  return (
    <SegmentedControl
      labels={settingsStrings.themes}
      value={settings.theme}
      onChange={(theme) => updateSettings({ theme })}
    />
  );
}
