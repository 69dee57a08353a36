import type { WidgetEntry, WidgetName } from '@/lib/widgets/widgetContent';

export type Widgets = {
  /** Replaces the stored entries, which are for consecutive dates from today, and redraws the widgets. */
  updateEntries(entries: WidgetEntry[]): Promise<void>;
  /** Offers to add a widget to the home screen. Resolves to false if the launcher cannot; absent on iOS. */
  requestPin?(name: WidgetName): Promise<boolean>;
};
