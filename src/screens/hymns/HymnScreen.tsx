import type { StaticScreenProps } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { FavoriteButton } from '@/components/hymns/FavoriteButton';
import { DocumentReader } from '@/components/reader/DocumentReader';
import { IconButton } from '@/components/ui/IconButton';
import { commonStrings } from '@/constants/strings/common';
import { hymnStrings } from '@/constants/strings/hymns';
import { usePackQuery } from '@/hooks/usePackQuery';
import { useSharing } from '@/hooks/useSharing';
import { createHymnBlocks, formatLyrics } from '@/lib/hymns/hymn';
import { findHymn } from '@/repository/hymns';

export function HymnScreen({ route }: StaticScreenProps<{ hymnId: string }>): ReactElement {
  const { hymnId } = route.params;
  const sharing = useSharing();
  const {
    data: hymn,
    error,
    refetch,
  } = usePackQuery(['hymn', hymnId], (packReader) => findHymn(packReader, hymnId));

  const actions = hymn && (
    <>
      <FavoriteButton hymnId={hymnId} />
      <IconButton
        icon={Share2}
        label={commonStrings.share}
        onPress={() => sharing.shareText(`${hymn.title}\n\n${formatLyrics(hymn)}`)}
      />
    </>
  );

  return (
    <DocumentReader
      documentId={`hymn/${hymnId}`}
      title={hymn?.title ?? hymnStrings.title}
      actions={actions}
      blocks={{ data: hymn && createHymnBlocks(hymn), error, refetch }}
      isPrayer
    />
  );
}
