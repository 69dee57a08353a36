import { XStack } from '@tamagui/stacks';
import Fish from 'lucide-react-native/icons/fish';
import FishOff from 'lucide-react-native/icons/fish-off';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/layout';
import { calendarStrings } from '@/constants/strings/calendar';
import { usePackQuery } from '@/hooks/usePackQuery';
import { getChurchDay } from '@/lib/calendar/churchDay';
import { findFast, isFishAllowed } from '@/lib/calendar/fasts';
import { isAnnunciationOmitted, listFeasts } from '@/lib/calendar/feasts';
import type { IsoDate } from '@/lib/dates/isoDate';
import { loadOccasionNotes } from '@/repository/lectionary';

/** A card for each feast of the day and one for its fast. They are computed, so only their notes need a pack. */
export function DayObservances({ date }: { date: IsoDate }): ReactElement {
  const { data: notes = {} } = usePackQuery(['occasionNotes'], loadOccasionNotes);
  const day = getChurchDay(date);
  const fast = findFast(day);
  const allowsFish = isFishAllowed(day);

  return (
    <>
      {listFeasts(day).map(({ id, name, rank }) => (
        <Card key={id} gap={4} borderColor="selectedBorder" backgroundColor="selected">
          <AppText variant="label" color="secondaryText">
            {calendarStrings.rankNames[rank]}
          </AppText>
          <AppText
            role="heading"
            variant={rank === 'monthly' ? 'heading' : 'display'}
            color="primary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {name}
          </AppText>
          {id in notes && <AppText>{notes[id]}</AppText>}
        </Card>
      ))}
      {isAnnunciationOmitted(day) && <Banner tone="info" message={calendarStrings.annunciationOmitted} />}
      {fast && (
        <Card gap={4} borderColor="sandBorder" backgroundColor="sandFill">
          <AppText role="heading" variant="heading">
            {fast.name}
          </AppText>
          <XStack gap={8} alignItems="center">
            <Icon icon={allowsFish ? Fish : FishOff} size={18} />
            <AppText variant="label" color="secondaryText" style={{ flex: 1 }}>
              {allowsFish ? calendarStrings.fishAllowed : calendarStrings.fishNotAllowed}
            </AppText>
          </XStack>
          {fast.id in notes && <AppText variant="small">{notes[fast.id]}</AppText>}
        </Card>
      )}
    </>
  );
}
