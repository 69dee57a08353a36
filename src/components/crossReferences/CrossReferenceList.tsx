import { YStack } from '@tamagui/stacks';
import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';
import { VerseCard } from '@/components/bible/VerseCard';
import { MessageState } from '@/components/ui/MessageState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { VirtualList } from '@/components/ui/VirtualList';
import { crossReferenceStrings as strings } from '@/constants/strings/crossReferences';
import type { Passage } from '@/lib/bible/passage';
import type { VerseCrossReferences } from '@/repository/crossReferences';
import { LazyPassageCard } from '@/components/bible/LazyPassageCard';

/** Each verse, followed by the passages that it refers to. */
export function CrossReferenceList({ verses }: { verses: VerseCrossReferences[] }): ReactElement {
  const items = verses.flatMap<VerseCrossReferences | Passage>((verse) => [verse, ...verse.targets]);
  return (
    <VirtualList
      data={items}
      getItemType={(item) => ('source' in item ? 'source' : 'target')}
      ListEmptyComponent={<MessageState icon={Link2} title={strings.empty} hint={strings.emptyHint} />}
      renderItem={({ item }) =>
        'source' in item ? <SourceVerse {...item} /> : <LazyPassageCard passage={item} />
      }
    />
  );
}

function SourceVerse({ source, targets }: VerseCrossReferences): ReactElement {
  return (
    <YStack paddingTop={4} paddingBottom={8} gap={4}>
      <VerseCard passage={source} />
      <SectionTitle>{strings.formatReferenceCount(targets.length)}</SectionTitle>
    </YStack>
  );
}
