import { type ReactElement, useState } from 'react';
import { ListControls } from '@/components/layout/ListControls';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { entityStrings } from '@/constants/strings/entities';
import { EntityOverview, type EntityOverviewProps } from './EntityOverview';
import { EntityVerses } from './EntityVerses';

/** Switches between the overview of a person or a place and its verses. */
export function EntityTabs(props: EntityOverviewProps): ReactElement {
  const { verseIds } = props.entity;
  const [tab, setTab] = useState<'overview' | 'verses'>('overview');
  const labels = { overview: entityStrings.overview, verses: entityStrings.formatVersesTab(verseIds.length) };
  return (
    <>
      {verseIds.length > 0 && (
        <ListControls>
          <SegmentedControl labels={labels} value={tab} onChange={setTab} />
        </ListControls>
      )}
      {tab === 'overview' ? <EntityOverview {...props} /> : <EntityVerses verseIds={verseIds} />}
    </>
  );
}
