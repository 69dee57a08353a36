import { XStack } from '@tamagui/stacks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { commonStrings } from '@/constants/strings/common';

export function NotePreview({ body, onPress }: { body: string; onPress(): void }): ReactElement {
  return (
    <Touchable label={`${commonStrings.edit}: ${body}`} onPress={onPress}>
      <XStack padding={12} gap={10} borderRadius="medium" backgroundColor="sandFill">
        <Icon icon={NotebookPen} size={20} />
        <AppText variant="small" numberOfLines={4} style={{ flex: 1 }}>
          {body}
        </AppText>
      </XStack>
    </Touchable>
  );
}
