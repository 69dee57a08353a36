import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { DocumentReader } from '@/components/reader/DocumentReader';
import { IconButton } from '@/components/ui/IconButton';
import { PageLinks } from '@/components/ui/PageLinks';
import { commonStrings } from '@/constants/strings/common';
import { synaxariumStrings } from '@/constants/strings/synaxarium';
import { usePackQuery } from '@/hooks/usePackQuery';
import { useSharing } from '@/hooks/useSharing';
import { type Block, getBlockText } from '@/lib/text/blocks';
import { loadSaintLife } from '@/repository/synaxarium';

export function SaintScreen({ route }: StaticScreenProps<{ saintId: string }>): ReactElement {
  const navigation = useNavigation();
  const sharing = useSharing();
  const { saintId } = route.params;
  const {
    data: life,
    error,
    refetch,
  } = usePackQuery(['saintLife', saintId], (packReader) => loadSaintLife(packReader, saintId));
  const title = life ? synaxariumStrings.formatDayTitle(life) : synaxariumStrings.title;
  const blocks = life && [{ type: 'heading', text: life.title } satisfies Block, ...life.blocks];
  const nextSaint = life?.nextSaint;

  return (
    <DocumentReader
      documentId={`saint/${saintId}`}
      title={title}
      blocks={{ data: blocks, error, refetch }}
      actions={
        blocks && (
          <IconButton
            icon={Share2}
            label={commonStrings.share}
            onPress={() => sharing.shareText([title, ...blocks.map(getBlockText)].join('\n\n'))}
          />
        )
      }
      listFooter={
        nextSaint && (
          <PageLinks
            next={{
              title: nextSaint.title,
              onPress: () => navigation.dispatch(CommonActions.setParams({ saintId: nextSaint.id })),
            }}
          />
        )
      }
    />
  );
}
