import Type from 'lucide-react-native/icons/type';
import { type ReactElement, type ReactNode, useState } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { settingsStrings } from '@/constants/strings/settings';
import { AppearanceControls } from './AppearanceControls';

/** `children` are extra controls at the end of the sheet. */
export function FontSettingsButton({ children }: { children?: ReactNode }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Type} label={settingsStrings.fontSettings} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={settingsStrings.fontSettings} onClose={() => setIsOpen(false)}>
          <AppearanceControls />
          {children}
        </Sheet>
      )}
    </>
  );
}
