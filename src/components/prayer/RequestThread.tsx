import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { LiveList } from '@/components/network/LiveList';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { prayerStrings } from '@/constants/strings/prayer';
import { useMemberGuard } from '@/hooks/account/useMemberGuard';
import { useCircle } from '@/hooks/circles/useCircles';
import { useCloseScreen } from '@/hooks/network/useCloseScreen';
import { useComments, useIsAuthor } from '@/hooks/prayer/useRequest';
import type { PrayerRequest, RequestComment } from '@/lib/network/records';
import { useUid } from '@/store/network/session';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { ContentOptionsSheet } from './ContentOptionsSheet';
import { RequestDetails } from './RequestDetails';

/** A request with its comments and the comment field. */
export function RequestThread({ request }: { request: PrayerRequest }): ReactElement {
  const navigation = useNavigation();
  const { closeScreen } = useCloseScreen();
  const runAsMember = useMemberGuard();
  const uid = useUid();
  const comments = useComments(request.id);
  const isAuthor = useIsAuthor(request);
  const { data: circle } = useCircle(request.circleId);
  const [hasRequestOptions, setHasRequestOptions] = useState(false);
  const [selectedComment, setSelectedComment] = useState<RequestComment | null>(null);
  const isCircleOwner = circle?.ownerUid === uid;
  const isVisible = request.status !== 'hidden';

  function openEditor(): void {
    setHasRequestOptions(false);
    navigation.navigate('EditRequest', { requestId: request.id });
  }

  return (
    <Screen
      title={prayerStrings.request.title}
      actions={
        <IconButton
          icon={Ellipsis}
          label={prayerStrings.request.options}
          onPress={() => runAsMember(() => setHasRequestOptions(true))}
        />
      }
      footer={isVisible && <CommentComposer requestId={request.id} />}
    >
      <LiveList
        query={comments}
        header={<RequestDetails request={request} circleName={circle?.name} isAuthor={isAuthor} />}
        renderItem={(comment) => (
          <CommentRow
            comment={comment}
            onOpenOptions={() => runAsMember(() => setSelectedComment(comment))}
          />
        )}
        emptyState={<AppText color="mutedText">{prayerStrings.comments.empty}</AppText>}
      />
      {hasRequestOptions && (
        <ContentOptionsSheet
          target={{ requestId: request.id, commentId: null }}
          author={request}
          isOwnContent={isAuthor}
          isCircleOwner={isCircleOwner}
          onEdit={isVisible ? openEditor : undefined}
          onContentRemoved={closeScreen}
          onClose={() => setHasRequestOptions(false)}
        />
      )}
      {selectedComment && (
        <ContentOptionsSheet
          target={{ requestId: request.id, commentId: selectedComment.id }}
          author={selectedComment}
          isOwnContent={selectedComment.isByRequestAuthor ? isAuthor : selectedComment.authorUid === uid}
          isCircleOwner={isCircleOwner}
          onClose={() => setSelectedComment(null)}
        />
      )}
    </Screen>
  );
}
