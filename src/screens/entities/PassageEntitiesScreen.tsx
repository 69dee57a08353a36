import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { MentionedEntities } from '@/components/entities/MentionedEntities';
import { ListControls } from '@/components/layout/ListControls';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { Screen } from '@/components/layout/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { entityStrings } from '@/constants/strings/entities';
import { parsePassageId } from '@/lib/bible/passage';

export function PassageEntitiesScreen({ route }: StaticScreenProps<{ passageId: string }>): ReactElement {
  const [scope, setScope] = useState<'selection' | 'chapter'>('selection');
  const passage = parsePassageId(route.params.passageId);
  if (!passage) return <NotFoundScreen />;

  const { book, chapter, verse } = passage;
  return (
    <Screen title={entityStrings.passageTitle}>
      {verse !== undefined && (
        <ListControls>
          <SegmentedControl labels={entityStrings.scopes} value={scope} onChange={setScope} />
        </ListControls>
      )}
      <MentionedEntities key={scope} passage={scope === 'chapter' ? { book, chapter } : passage} />
    </Screen>
  );
}
