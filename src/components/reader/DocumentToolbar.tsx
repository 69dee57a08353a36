import { XStack } from '@tamagui/stacks';
import Church from 'lucide-react-native/icons/church';
import Languages from 'lucide-react-native/icons/languages';
import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import Type from 'lucide-react-native/icons/type';
import { type ReactElement, useState } from 'react';
import { AppearanceControls } from '@/components/settings/AppearanceControls';
import { Sheet } from '@/components/ui/Sheet';
import { readerStrings } from '@/constants/strings/reader';
import { settingsStrings } from '@/constants/strings/settings';
import { findCurrentEntry, listContents } from '@/lib/reader/contents';
import type { Block } from '@/lib/text/blocks';
import { updateReaderPreferences, useReaderPreferences } from '@/store/liturgy/readerPreferences';
import { OptionSheet } from './OptionSheet';
import { ToolbarButton } from './ToolbarButton';

type DocumentToolbarProps = { blocks: Block[]; topIndex: number; onJump(blockIndex: number): void };

export function DocumentToolbar({ blocks, topIndex, onJump }: DocumentToolbarProps): ReactElement {
  const { isChurchMode, showsTransliteration } = useReaderPreferences();
  const [openSheet, setOpenSheet] = useState<'contents' | 'font' | null>(null);
  const contents = listContents(blocks);
  const hasTransliteration = blocks.some((block) => block.type === 'paragraph' && block.transliteration);

  return (
    <XStack borderTopWidth={1} borderColor="border">
      {contents.length > 1 && (
        <ToolbarButton
          icon={TableOfContents}
          label={readerStrings.contents}
          onPress={() => setOpenSheet('contents')}
        />
      )}
      <ToolbarButton icon={Type} label={settingsStrings.font} onPress={() => setOpenSheet('font')} />
      {hasTransliteration && (
        <ToolbarButton
          icon={Languages}
          label={readerStrings.transliteration}
          isOn={showsTransliteration}
          onPress={() => updateReaderPreferences({ showsTransliteration: !showsTransliteration })}
        />
      )}
      <ToolbarButton
        icon={Church}
        label={readerStrings.churchMode}
        isOn={isChurchMode}
        onPress={() => updateReaderPreferences({ isChurchMode: !isChurchMode })}
      />
      {openSheet === 'contents' && (
        <OptionSheet
          title={readerStrings.contents}
          options={contents.map(({ blockIndex, title, isSubheading }) => ({
            id: blockIndex,
            title,
            isIndented: isSubheading,
          }))}
          selectedId={findCurrentEntry(contents, topIndex)?.blockIndex}
          onSelect={onJump}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'font' && (
        <Sheet title={settingsStrings.fontSettings} onClose={() => setOpenSheet(null)}>
          <AppearanceControls />
        </Sheet>
      )}
    </XStack>
  );
}
