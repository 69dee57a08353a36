import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Grid, GridCell } from '@/components/ui/GridCell';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/constants/layout';
import { bibleStrings } from '@/constants/strings/bible';
import { type ChapterLocation, CHAPTERS } from '@/lib/bible/books';
import { formatDigits } from '@/lib/text/digits';

const MAX_COLUMN_COUNT = 7;

type ChapterGridProps = {
  book: number;
  selectedLocation?: ChapterLocation;
  onSelect(location: ChapterLocation): void;
};

export function ChapterGrid({ book, selectedLocation, onSelect }: ChapterGridProps): ReactElement {
  const availableWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor(availableWidth / MIN_TOUCH_SIZE));
  return (
    <Grid>
      {CHAPTERS.filter((location) => location.book === book).map(({ chapter }) => (
        <GridCell
          key={chapter}
          label={bibleStrings.formatChapterLabel(chapter)}
          columnCount={columnCount}
          isSelected={book === selectedLocation?.book && chapter === selectedLocation.chapter}
          onPress={() => onSelect({ book, chapter })}
        >
          <AppText isCentered maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {formatDigits(chapter)}
          </AppText>
        </GridCell>
      ))}
    </Grid>
  );
}
