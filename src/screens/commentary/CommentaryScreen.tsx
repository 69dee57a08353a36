import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ChapterPicker } from '@/components/bible/ChapterPicker';
import { CommentaryFooter } from '@/components/commentary/CommentaryFooter';
import { CommentaryHeader } from '@/components/commentary/CommentaryHeader';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { DocumentReader } from '@/components/reader/DocumentReader';
import { useCommentaryPage } from '@/hooks/commentary/useCommentaryPage';
import { formatPassageId, parsePassageId, type Passage } from '@/lib/bible/passage';

export function CommentaryScreen({ route }: StaticScreenProps<{ passageId: string }>): ReactElement {
  const passage = parsePassageId(route.params.passageId);
  return passage ? <CommentaryReader passage={passage} /> : <NotFoundScreen />;
}

function CommentaryReader({ passage }: { passage: Passage }): ReactElement {
  const navigation = useNavigation();
  const { data: page, error, refetch } = useCommentaryPage(passage);

  /** Stays on this screen, so that Back returns to the verse that opened it. */
  function showPassage(target: Passage): void {
    navigation.dispatch(CommonActions.setParams({ passageId: formatPassageId(target) }));
  }

  return (
    <DocumentReader
      documentId={`commentary/${formatPassageId(passage)}`}
      title={<ChapterPicker location={passage} onSelect={showPassage} />}
      blocks={{ data: page?.blocks, error, refetch }}
      initialBlockIndex={passage.verse === undefined ? undefined : 0}
      listHeader={page && <CommentaryHeader passage={passage} work={page.work} />}
      listFooter={
        <CommentaryFooter passage={passage} hasNotes={page?.blocks.length !== 0} onSelect={showPassage} />
      }
    />
  );
}
