import type { ReactElement } from 'react';
import { SectionRows } from '@/components/home/SectionRows';
import { SectionTiles } from '@/components/home/SectionTiles';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { DAILY_SECTIONS, STUDY_SECTIONS } from '@/constants/sections';
import { homeStrings } from '@/constants/strings/home';

export function MoreScreen(): ReactElement {
  return (
    <ScrollScreen title={homeStrings.tabs.more}>
      <SectionTiles sections={DAILY_SECTIONS} />
      <SectionRows sections={['Inbox', 'Widgets', 'Account', 'Settings']} />
      <SectionTiles title={homeStrings.groups.study} sections={STUDY_SECTIONS} />
    </ScrollScreen>
  );
}
