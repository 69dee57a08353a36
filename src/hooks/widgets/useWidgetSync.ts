import { useEffect } from 'react';
import type { PassageTexts } from '@/lib/reminders/notificationContent';
import { useServices } from '@/providers/ServicesProvider';
import { loadUpcomingWidgetEntries } from '@/repository/widgetEntries';
import { useClock, useCurrentDate } from '../useClock';

/** Stores the widgets' entries again when the texts, the date or the time zone change. */
export function useWidgetSync(passageTexts: PassageTexts | undefined): void {
  const { packReader, widgets } = useServices();
  const currentDate = useCurrentDate();
  const timeZoneOffset = useClock((now) => now.getTimezoneOffset());

  useEffect(() => {
    if (!passageTexts) return;
    let isSuperseded = false;

    // After a failure the widgets keep their earlier entries, which are still right for their dates.
    loadUpcomingWidgetEntries(packReader, currentDate, passageTexts)
      .then((entries) => (isSuperseded ? undefined : widgets.updateEntries(entries)))
      .catch((error: unknown) => console.warn('widget update failed', error));
    return () => {
      isSuperseded = true;
    };
  }, [packReader, widgets, currentDate, passageTexts, timeZoneOffset]);
}
