import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EntryFooter } from '@/components/dictionary/EntryFooter';
import { DocumentReader } from '@/components/reader/DocumentReader';
import { dictionaryStrings } from '@/constants/strings/dictionary';
import { useDictionaryPage } from '@/hooks/dictionary/useDictionaryPage';

export function DictionaryEntryScreen({ route }: StaticScreenProps<{ title: string }>): ReactElement {
  const { data: page, error, refetch } = useDictionaryPage(route.params.title);
  return (
    <DocumentReader
      documentId={`dictionary/${page?.title}`}
      title={page?.title ?? dictionaryStrings.title}
      blocks={{ data: page && page.blocks, error, refetch }}
      listFooter={page && <EntryFooter page={page} />}
    />
  );
}
