import { YStack } from '@tamagui/stacks';
import BookOpen from 'lucide-react-native/icons/book-open';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { QueryState } from '@/components/ui/QueryState';
import { ResultList } from '@/components/ui/ResultList';
import { bibleStrings } from '@/constants/strings/bible';
import { commonStrings } from '@/constants/strings/common';
import { useOpenPassage } from '@/hooks/bible/useOpenPassage';
import { useVerseSearch } from '@/hooks/bible/useVerseSearch';
import { analyzeReference, type ReferenceAnalysis } from '@/lib/bible/reference';
import { formatReference } from '@/lib/bible/referenceFormat';
import { findQueryRejection } from '@/lib/search/query';
import type { VerseSearchFilters } from '@/repository/verseSearch';
import { PassageCard } from './PassageCard';
import { VerseCard } from './VerseCard';

type SearchResultsProps = { query: string; filters: VerseSearchFilters };

const strings = bibleStrings.search;

export function SearchResults({ query, filters }: SearchResultsProps): ReactElement {
  const analysis = analyzeReference(query);
  if (analysis.status !== 'notReference') {
    return (
      <ScrollBody>
        <ReferenceResult analysis={analysis} />
      </ScrollBody>
    );
  }

  const rejection = findQueryRejection(query);
  if (!rejection) return <VerseResults query={query} filters={filters} />;
  return (
    <ScrollBody>
      <MessageState
        icon={Search}
        title={query ? commonStrings.queryRejections[rejection] : strings.prompt}
        hint={strings.promptHint}
      />
    </ScrollBody>
  );
}

function ReferenceResult({
  analysis,
}: {
  analysis: Exclude<ReferenceAnalysis, { status: 'notReference' }>;
}): ReactElement {
  const openPassage = useOpenPassage();
  if (analysis.status !== 'valid')
    return <MessageState icon={SearchX} title={bibleStrings.formatReferenceProblem(analysis)} />;

  const { passage } = analysis;
  return (
    <YStack gap={12}>
      <Button
        icon={BookOpen}
        label={strings.formatOpenReference(formatReference(passage))}
        onPress={() => openPassage(passage)}
      />
      <VerseCard passage={passage} maxLineCount={6} />
    </YStack>
  );
}

function VerseResults({ query, filters }: SearchResultsProps): ReactElement {
  const search = useVerseSearch(query, filters);
  return (
    <QueryState query={search}>
      {({ verses, totalCount, parsedQuery, searchKey }) => (
        <ResultList
          key={searchKey}
          data={verses}
          onEndReached={() => search.hasNextPage && search.fetchNextPage({ cancelRefetch: false })}
          caption={bibleStrings.formatVerseCount(totalCount)}
          emptyState={{ title: strings.noResults, hint: strings.noResultsHint }}
          renderItem={({ item }) => (
            <PassageCard
              passage={item}
              text={item.title ? `${item.title}\n${item.text}` : item.text}
              query={parsedQuery}
            />
          )}
        />
      )}
    </QueryState>
  );
}
