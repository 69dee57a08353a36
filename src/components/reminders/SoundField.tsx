import { XStack, YStack } from '@tamagui/stacks';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { reminderStrings } from '@/constants/strings/reminders';
import { useNotificationActions } from '@/hooks/reminders/useNotificationActions';
import type { ReminderFormControl } from '@/hooks/reminders/useReminderEditor';
import { REMINDER_SOUNDS, type ReminderSound } from '@/lib/reminders/reminder';

export function SoundField({ control }: { control: ReminderFormControl }): ReactElement {
  const { field } = useController({ control, name: 'sound' });
  return (
    <ListGroup title={reminderStrings.editor.sound}>
      <YStack role="radiogroup" aria-label={reminderStrings.editor.sound}>
        {REMINDER_SOUNDS.map((sound) => (
          <SoundOption
            key={sound}
            sound={sound}
            isSelected={sound === field.value}
            onSelect={() => field.onChange(sound)}
          />
        ))}
      </YStack>
    </ListGroup>
  );
}

type SoundOptionProps = { sound: ReminderSound; isSelected: boolean; onSelect(): void };

function SoundOption({ sound, isSelected, onSelect }: SoundOptionProps): ReactElement {
  const { previewSound } = useNotificationActions();
  const name = reminderStrings.sounds[sound];
  return (
    <XStack paddingEnd={4} alignItems="center">
      <Touchable
        label={name}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect()}
        style={{ flex: 1 }}
      >
        <XStack minHeight={MIN_TOUCH_SIZE} paddingHorizontal={16} gap={12} alignItems="center">
          <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'primary' : 'controlBorder'} />
          <AppText variant={isSelected ? 'strong' : 'body'} style={{ flex: 1 }}>
            {name}
          </AppText>
        </XStack>
      </Touchable>
      {sound !== 'silent' && (
        <IconButton
          icon={Volume2}
          color="primary"
          label={reminderStrings.editor.formatPreviewLabel(name)}
          onPress={() => previewSound(sound)}
        />
      )}
    </XStack>
  );
}
