import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { ConfirmActionSheet } from '@/components/network/ConfirmActionSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { commonStrings } from '@/constants/strings/common';
import { prayerStrings } from '@/constants/strings/prayer';
import type { ReportTarget } from '@/lib/backend/callables';
import type { AuthorIdentity } from '@/lib/prayer/documents';
import { blockUser } from '@/repository/firestore/account';
import { deleteContent } from '@/repository/firestore/requests';
import { ReportSheet } from './ReportSheet';

type ContentOptionsSheetProps = {
  target: ReportTarget;
  author: AuthorIdentity;
  isOwnContent: boolean;
  isCircleOwner: boolean;
  onEdit?(): void;
  /** The content was deleted, or its author was blocked. */
  onContentRemoved?(): void;
  onClose(): void;
};

/** What a member can do with a request or a comment. */
export function ContentOptionsSheet({
  target,
  author,
  isOwnContent,
  isCircleOwner,
  onEdit,
  onContentRemoved,
  onClose,
}: ContentOptionsSheetProps): ReactElement {
  const [step, setStep] = useState<'menu' | 'report' | 'block' | 'delete'>('menu');
  const strings = target.commentId === null ? prayerStrings.request : prayerStrings.comments;
  const { authorUid, authorDisplayName = '' } = author;
  const blockTitle = prayerStrings.block.formatTitle(authorDisplayName);

  if (step === 'report') return <ReportSheet target={target} onClose={onClose} />;
  if (step === 'delete') {
    return (
      <ConfirmActionSheet
        texts={strings.deletion}
        write={({ functions }) => deleteContent(functions, target)}
        onSuccess={onContentRemoved}
        onClose={onClose}
      />
    );
  }
  if (step === 'block' && authorUid) {
    return (
      <ConfirmActionSheet
        texts={{ ...prayerStrings.block, title: blockTitle }}
        write={(clients) => blockUser(clients, authorUid, authorDisplayName)}
        onSuccess={onContentRemoved}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={strings.options} onClose={onClose}>
      <ListGroup>
        {isOwnContent && onEdit && <ListRow icon={Pencil} title={commonStrings.edit} onPress={onEdit} />}
        {!isOwnContent && (
          <ListRow icon={Flag} title={prayerStrings.report.title} onPress={() => setStep('report')} />
        )}
        {!isOwnContent && authorUid !== undefined && (
          <ListRow icon={Ban} title={blockTitle} onPress={() => setStep('block')} />
        )}
        {(isOwnContent || isCircleOwner) && (
          <ListRow
            icon={Trash}
            title={strings.deletion.title}
            isDestructive
            onPress={() => setStep('delete')}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
