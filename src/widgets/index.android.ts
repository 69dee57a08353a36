import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { getLocalIsoDate } from '@/lib/dates/isoDate';
import {
  EXPIRED_CONTENT,
  WIDGET_NAMES,
  type WidgetEntry,
  type WidgetName,
} from '@/lib/widgets/widgetContent';
import { styleWidget } from '@/lib/widgets/widgetStyle';
import type { Widgets } from '@/services/reminders/widgets';
import { renderAndroidWidget } from './androidLayout';

/** An updated app draws these entries before its first launch, so a change to their type needs a new key. */
const ENTRIES_KEY = 'cache/widgetEntries';

async function renderCurrentEntry({ widgetName }: WidgetInfo): Promise<WidgetRepresentation> {
  const entries: WidgetEntry[] = JSON.parse((await AsyncStorage.getItem(ENTRIES_KEY)) ?? '[]');
  const currentDate = getLocalIsoDate(new Date());
  const entry = entries.find(({ date }) => date === currentDate);
  const content = entry?.contents[widgetName as WidgetName] ?? EXPIRED_CONTENT;
  return {
    light: renderAndroidWidget(styleWidget(content, 'light')),
    dark: renderAndroidWidget(styleWidget(content, 'dark')),
  };
}

export const widgets: Widgets = {
  async updateEntries(entries) {
    await AsyncStorage.setItem(ENTRIES_KEY, JSON.stringify(entries));
    await Promise.all(
      WIDGET_NAMES.map((widgetName) => requestWidgetUpdate({ widgetName, renderWidget: renderCurrentEntry })),
    );
  },
  requestPin: (widgetName) => requestPinWidget({ widgetName }),
};

/** Android runs the task when a widget is added or resized, and every 30 minutes. */
export function registerWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(await renderCurrentEntry(widgetInfo)),
  );
}
