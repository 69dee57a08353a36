import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { ContinueListeningRow } from '@/components/audio/ContinueListeningRow';
import { CopticDateCard } from '@/components/calendar/CopticDateCard';
import { NextFeastCard } from '@/components/calendar/NextFeastCard';
import { SaintsStrip } from '@/components/calendar/SaintsStrip';
import { ContinueReadingRow } from '@/components/home/ContinueReadingRow';
import { DailyVerseCard } from '@/components/home/DailyVerseCard';
import { InboxButton } from '@/components/home/InboxButton';
import { SectionTiles } from '@/components/home/SectionTiles';
import { FeastNewsList } from '@/components/inbox/FeastNewsList';
import { DeferredContent } from '@/components/layout/DeferredContent';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { CurrentHourButton } from '@/components/liturgy/CurrentHourButton';
import { PlanRow } from '@/components/plan/PlanRow';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { CHURCH_SECTIONS, DAILY_SECTIONS, STUDY_SECTIONS } from '@/constants/sections';
import { bibleStrings } from '@/constants/strings/bible';
import { commonStrings } from '@/constants/strings/common';
import { homeStrings } from '@/constants/strings/home';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollScreen
      title={
        <AppText role="heading" variant="display" color="primary" maxFontSizeMultiplier={1}>
          {commonStrings.appName}
        </AppText>
      }
      actions={
        <>
          <InboxButton />
          <IconButton
            icon={Search}
            label={bibleStrings.search.title}
            onPress={() => navigation.navigate('BibleSearch')}
          />
        </>
      }
    >
      <DailyVerseCard />
      <CopticDateCard>
        <CurrentHourButton />
      </CopticDateCard>
      <ListGroup>
        <ContinueReadingRow />
        <PlanRow />
      </ListGroup>
      <ContinueListeningRow />
      <DeferredContent>
        <SaintsStrip />
        <NextFeastCard />
        <FeastNewsList />
        <SectionTiles title={homeStrings.groups.study} sections={STUDY_SECTIONS} />
        <SectionTiles title={homeStrings.groups.church} sections={CHURCH_SECTIONS} />
        <SectionTiles title={homeStrings.groups.daily} sections={DAILY_SECTIONS} />
      </DeferredContent>
    </ScrollScreen>
  );
}
