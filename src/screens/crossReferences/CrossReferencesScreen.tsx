import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CrossReferenceList } from '@/components/crossReferences/CrossReferenceList';
import { Screen } from '@/components/layout/Screen';
import { FontSettingsButton } from '@/components/settings/FontSettingsButton';
import { QueryState } from '@/components/ui/QueryState';
import { crossReferenceStrings } from '@/constants/strings/crossReferences';
import { usePackQuery } from '@/hooks/usePackQuery';
import { parsePassageId } from '@/lib/bible/passage';
import { readCrossReferences } from '@/repository/crossReferences';

export function CrossReferencesScreen({ route }: StaticScreenProps<{ passageId: string }>): ReactElement {
  const passage = parsePassageId(route.params.passageId);
  const query = usePackQuery(
    ['crossReferences', passage],
    async (packReader) => passage && readCrossReferences(packReader, passage),
  );
  return (
    <Screen title={crossReferenceStrings.title} actions={<FontSettingsButton />}>
      <QueryState query={query}>{(verses) => <CrossReferenceList verses={verses} />}</QueryState>
    </Screen>
  );
}
