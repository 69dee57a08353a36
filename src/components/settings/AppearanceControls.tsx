import type { ReactElement } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { settingsStrings } from '@/constants/strings/settings';
import { updateSettings, useSettings } from '@/store/settings';
import { FontControls } from './FontControls';
import { ThemeControl } from './ThemeControl';

export function AppearanceControls(): ReactElement {
  const settings = useSettings();
  return (
    <>
      <FontControls />
      <ThemeControl />
      <ListGroup>
        {(['showsDiacritics', 'showsVerseNumbers'] as const).map((key) => (
          <SwitchRow
            key={key}
            title={settingsStrings[key]}
            value={settings[key]}
            onChange={(value) => updateSettings({ [key]: value })}
          />
        ))}
      </ListGroup>
    </>
  );
}
