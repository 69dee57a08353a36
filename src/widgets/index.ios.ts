import { createWidget, type WidgetTimelineEntry } from 'expo-widgets';
import { addDaysToIsoDate, type IsoDate } from '@/lib/dates/isoDate';
import { getLocalInstant } from '@/lib/reminders/clockTime';
import { EXPIRED_CONTENT, WIDGET_NAMES, type WidgetContent } from '@/lib/widgets/widgetContent';
import { styleWidget } from '@/lib/widgets/widgetStyle';
import type { Widgets } from '@/services/reminders/widgets';
import { type IosWidgetProps, renderIosWidget } from './iosLayout';

function buildTimelineEntry(date: IsoDate, content: WidgetContent): WidgetTimelineEntry<IosWidgetProps> {
  return {
    date: getLocalInstant(date, '00:00'),
    props: { light: styleWidget(content, 'light'), dark: styleWidget(content, 'dark') },
  };
}

export const widgets: Widgets = {
  async updateEntries(entries) {
    const expiryDate = addDaysToIsoDate(entries[0].date, entries.length);
    for (const name of WIDGET_NAMES) {
      createWidget(name, renderIosWidget).updateTimeline([
        ...entries.map(({ date, contents }) => buildTimelineEntry(date, contents[name])),
        buildTimelineEntry(expiryDate, EXPIRED_CONTENT),
      ]);
    }
  },
};

/** WidgetKit advances the timeline itself, so iOS has no task. */
export function registerWidgetTask(): void {}
