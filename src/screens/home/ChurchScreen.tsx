import type { ReactElement } from 'react';
import { SectionTiles } from '@/components/home/SectionTiles';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { CHURCH_SECTIONS } from '@/constants/sections';
import { homeStrings } from '@/constants/strings/home';

export function ChurchScreen(): ReactElement {
  return (
    <ScrollScreen title={homeStrings.tabs.church}>
      <SectionTiles sections={CHURCH_SECTIONS} />
    </ScrollScreen>
  );
}
