import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';
import { ConfirmActionSheet } from '@/components/network/ConfirmActionSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { circlesStrings } from '@/constants/strings/circles';
import type { Member } from '@/lib/network/records';
import { callFunction } from '@/repository/firestore/writes';

const strings = circlesStrings.members;
const CONFIRMATION_TEXTS = { transferCircleOwnership: strings.transfer, removeCircleMember: strings.removal };

/** What the owner can do with another member. */
export function MemberOptionsSheet({ member, onClose }: { member: Member; onClose(): void }): ReactElement {
  const [functionName, setFunctionName] = useState<keyof typeof CONFIRMATION_TEXTS | null>(null);

  if (functionName) {
    const texts = CONFIRMATION_TEXTS[functionName];
    return (
      <ConfirmActionSheet
        texts={{ ...texts, message: texts.formatMessage(member.displayName) }}
        write={({ functions }) =>
          callFunction(functions, functionName, { circleId: member.circleId, memberUid: member.uid })
        }
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={member.displayName} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon={Crown}
          title={strings.transfer.title}
          onPress={() => setFunctionName('transferCircleOwnership')}
        />
        <ListRow
          icon={UserMinus}
          title={strings.removal.title}
          isDestructive
          onPress={() => setFunctionName('removeCircleMember')}
        />
      </ListGroup>
    </Sheet>
  );
}
