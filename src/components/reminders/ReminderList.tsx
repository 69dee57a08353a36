import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { VirtualList } from '@/components/ui/VirtualList';
import { reminderStrings } from '@/constants/strings/reminders';
import { useSaveReminder } from '@/hooks/reminders/useSaveReminder';
import { isPresetReminder, type Reminder } from '@/lib/reminders/reminder';
import { useReminders } from '@/store/reminders/reminders';
import { ReminderRow } from './ReminderRow';

type ListItem = { reminder: Reminder; groupTitle: string; isFirst: boolean; isLast: boolean };

type ReminderListProps = { header: ReactElement; excessIds: Set<string> };

function buildGroupItems(groupTitle: string, reminders: Reminder[]): ListItem[] {
  return reminders.map((reminder, index) => ({
    reminder,
    groupTitle,
    isFirst: index === 0,
    isLast: index === reminders.length - 1,
  }));
}

/** The user's own reminders, then the seven hours. Each item draws its part of its group's card. */
export function ReminderList({ header, excessIds }: ReminderListProps): ReactElement {
  const navigation = useNavigation();
  const reminders = useReminders();
  const saveReminder = useSaveReminder();
  const [refusal, setRefusal] = useState<string>();
  const customReminders = reminders.filter((reminder) => !isPresetReminder(reminder));
  const items = [
    ...buildGroupItems(reminderStrings.custom, customReminders),
    ...buildGroupItems(reminderStrings.hours, reminders.filter(isPresetReminder)),
  ];

  function renderItem({ reminder, groupTitle, isFirst, isLast }: ListItem): ReactElement {
    const topRadius = isFirst ? 'medium' : 0;
    const bottomRadius = isLast ? 'medium' : 0;
    return (
      <YStack paddingTop={isFirst ? 12 : 0} gap={8}>
        {isFirst && <SectionTitle>{groupTitle}</SectionTitle>}
        <YStack
          borderWidth={1}
          borderBottomWidth={isLast ? 1 : 0}
          borderTopLeftRadius={topRadius}
          borderTopRightRadius={topRadius}
          borderBottomLeftRadius={bottomRadius}
          borderBottomRightRadius={bottomRadius}
          borderColor="border"
          backgroundColor="card"
        >
          <ReminderRow
            reminder={reminder}
            isExcess={excessIds.has(reminder.id)}
            onPress={() => navigation.navigate('EditReminder', { reminderId: reminder.id })}
            onEnabledChange={(enabled) => setRefusal(saveReminder({ ...reminder, enabled }).refusal)}
          />
        </YStack>
      </YStack>
    );
  }

  return (
    <>
      <VirtualList
        data={items}
        keyExtractor={({ reminder }) => reminder.id}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={header}
        // By default the list would scroll past a reminder that is added above its first row.
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {refusal !== undefined && (
        <Sheet title={reminderStrings.refusalTitle} onClose={() => setRefusal(undefined)}>
          <AppText color="secondaryText">{refusal}</AppText>
        </Sheet>
      )}
    </>
  );
}
