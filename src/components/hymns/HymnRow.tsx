import { useNavigation } from '@react-navigation/native';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { MarkedHits } from '@/components/ui/MarkedHits';
import { Touchable } from '@/components/ui/Touchable';
import { usePackQuery } from '@/hooks/usePackQuery';
import { findExcerpt } from '@/lib/hymns/hymn';
import type { ParsedQuery } from '@/lib/search/query';
import { readHymnByIndex } from '@/repository/hymns';
import { FavoriteButton } from './FavoriteButton';

type HymnRowProps = { hymnId: string; hymnIndex: number; title: string; query?: ParsedQuery };

export function HymnRow({ hymnId, hymnIndex, title, query }: HymnRowProps): ReactElement {
  const navigation = useNavigation();
  const { data: hymn } = usePackQuery(['hymnByIndex', hymnIndex], (packReader) =>
    readHymnByIndex(packReader, hymnIndex),
  );
  const excerpt = hymn ? findExcerpt(hymn, query) : '\u00A0';

  return (
    <XStack alignItems="center" borderBottomWidth={1} borderColor="border">
      <Touchable
        testID="hymn-row"
        label={`${title}، ${excerpt}`}
        onPress={() => navigation.navigate('Hymn', { hymnId })}
        style={{ flex: 1, paddingVertical: 8 }}
      >
        <AppText variant="strong">
          <MarkedHits text={title} query={query} />
        </AppText>
        <AppText variant="small" color="secondaryText" numberOfLines={1}>
          <MarkedHits text={excerpt} query={query} />
        </AppText>
      </Touchable>
      <FavoriteButton hymnId={hymnId} />
    </XStack>
  );
}
