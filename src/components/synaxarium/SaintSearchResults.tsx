import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MarkedHits } from '@/components/ui/MarkedHits';
import { MessageState } from '@/components/ui/MessageState';
import { QueryState } from '@/components/ui/QueryState';
import { ResultList } from '@/components/ui/ResultList';
import { Touchable } from '@/components/ui/Touchable';
import { commonStrings } from '@/constants/strings/common';
import { synaxariumStrings } from '@/constants/strings/synaxarium';
import { usePackQuery } from '@/hooks/usePackQuery';
import { formatCopticMonthDay } from '@/lib/calendar/dateFormat';
import { findQueryRejection, type ParsedQuery } from '@/lib/search/query';
import { type SaintMatch, searchSaints } from '@/repository/synaxarium';

export function SaintSearchResults({ query }: { query: string }): ReactElement {
  const rejection = findQueryRejection(query);
  const search = usePackQuery(['saintSearch', query], (packReader) => searchSaints(packReader, query), {
    enabled: !rejection,
    keepsPreviousData: true,
  });

  if (rejection) {
    return (
      <ScrollBody>
        <MessageState icon={Search} title={commonStrings.queryRejections[rejection]} />
      </ScrollBody>
    );
  }
  return (
    <QueryState query={search}>
      {({ matches, parsedQuery }) => (
        <ResultList
          key={parsedQuery.phrase[0]}
          data={matches}
          caption={synaxariumStrings.formatLifeCount(matches.length)}
          emptyState={{ title: synaxariumStrings.noResults, hint: synaxariumStrings.noResultsHint }}
          renderItem={({ item }) => <SaintMatchCard {...item} query={parsedQuery} />}
        />
      )}
    </QueryState>
  );
}

function SaintMatchCard({ saint, isTitleMatch, query }: SaintMatch & { query: ParsedQuery }): ReactElement {
  const navigation = useNavigation();
  const copticDate = formatCopticMonthDay(saint);
  return (
    <Touchable
      label={`${saint.title}، ${copticDate}`}
      onPress={() => navigation.navigate('Saint', { saintId: saint.id })}
    >
      <Card paddingVertical={10} marginBottom={8} gap={0}>
        <AppText>
          <MarkedHits text={saint.title} query={query} />
        </AppText>
        <AppText variant="small" color="mutedText">
          {isTitleMatch ? copticDate : synaxariumStrings.formatLifeMatch(copticDate)}
        </AppText>
      </Card>
    </Touchable>
  );
}
