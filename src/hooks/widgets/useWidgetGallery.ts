import type { UseQueryResult } from '@tanstack/react-query';
import { widgetStrings } from '@/constants/strings/widgets';
import { getDailyVerse } from '@/lib/bible/dailyVerse';
import type { WidgetEntry, WidgetName } from '@/lib/widgets/widgetContent';
import { useServices } from '@/providers/ServicesProvider';
import { readPassageText } from '@/repository/verses';
import { loadWidgetEntry } from '@/repository/widgetEntries';
import { useSettings } from '@/store/settings';
import { showToast } from '@/store/toast';
import { useVerseFormatter } from '../bible/usePassageText';
import { useCurrentDate } from '../useClock';
import { usePackQuery } from '../usePackQuery';

type WidgetGallery = {
  /** What the widgets show today. */
  entryQuery: UseQueryResult<WidgetEntry>;
  canPinWidgets: boolean;
  pinWidget(name: WidgetName): Promise<void>;
};

export function useWidgetGallery(): WidgetGallery {
  const { widgets } = useServices();
  const { showsDiacritics } = useSettings();
  const formatVerse = useVerseFormatter();
  const currentDate = useCurrentDate();

  const entryQuery = usePackQuery(['widgetEntry', currentDate, showsDiacritics], async (packReader) => {
    const verseText = await readPassageText(packReader, getDailyVerse(currentDate));
    return loadWidgetEntry(packReader, currentDate, formatVerse(verseText));
  });

  return {
    entryQuery,
    canPinWidgets: widgets.requestPin !== undefined,
    async pinWidget(name) {
      const isOffered = await widgets
        .requestPin?.(name)
        .catch((error: unknown) => console.warn(`pin request for ${name} failed`, error));
      if (!isOffered) showToast(widgetStrings.addUnsupported);
    },
  };
}
