import type { WidgetEntry } from '@/lib/widgets/widgetContent';
import type { Widgets } from '@/services/reminders/widgets';

/** Keeps the entries in memory, on a launcher that cannot pin a widget. */
export function createFakeWidgets(): Widgets & { entries: WidgetEntry[] } {
  return {
    entries: [],
    async updateEntries(entries) {
      this.entries = entries;
    },
    requestPin: async () => false,
  };
}
