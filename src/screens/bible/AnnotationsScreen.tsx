import Bookmark from 'lucide-react-native/icons/bookmark';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { AnnotationCard } from '@/components/bible/AnnotationCard';
import { HighlightPicker } from '@/components/bible/HighlightPicker';
import { ListControls } from '@/components/layout/ListControls';
import { Screen } from '@/components/layout/Screen';
import { MessageState } from '@/components/ui/MessageState';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { VirtualList } from '@/components/ui/VirtualList';
import { bibleStrings } from '@/constants/strings/bible';
import { useAnnotationList } from '@/hooks/bible/useAnnotationList';
import type { AnnotationKind, HighlightColor } from '@/lib/bible/annotations';

const strings = bibleStrings.annotations;

export function AnnotationsScreen(): ReactElement {
  const [kind, setKind] = useState<AnnotationKind>('bookmarks');
  const [query, setQuery] = useState('');
  const [color, setColor] = useState<HighlightColor | null>(null);
  const { annotations, totalCount } = useAnnotationList({ kind, color, query: useDeferredValue(query) });

  return (
    <Screen title={strings.title}>
      <ListControls>
        <SegmentedControl labels={strings.kinds} value={kind} onChange={setKind} />
        <SearchField label={strings.search} value={query} onChangeText={setQuery} />
        {kind === 'highlights' && <HighlightPicker value={color} onChange={setColor} />}
      </ListControls>
      <VirtualList
        key={kind}
        data={annotations}
        drawDistance={100}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <AnnotationCard annotation={item} />}
        ListEmptyComponent={
          totalCount === 0 ? (
            <MessageState icon={Bookmark} title={strings.empty} hint={strings.emptyHint} />
          ) : (
            <MessageState icon={SearchX} title={strings.noMatches} hint={strings.noMatchesHint} />
          )
        }
      />
    </Screen>
  );
}
