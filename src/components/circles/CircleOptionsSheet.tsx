import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { ConfirmActionSheet } from '@/components/network/ConfirmActionSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { circlesStrings } from '@/constants/strings/circles';
import { useCloseScreen } from '@/hooks/network/useCloseScreen';
import { callFunction } from '@/repository/firestore/writes';
import { clearCircleCache } from '@/store/network/cachedContent';
import { useUid } from '@/store/network/session';

type CircleOptionsSheetProps = { circleId: string; isOwner: boolean; onClose(): void };

const CONFIRMATION_TEXTS = { leaveCircle: circlesStrings.leaving, deleteCircle: circlesStrings.deletion };

export function CircleOptionsSheet({ circleId, isOwner, onClose }: CircleOptionsSheetProps): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { closeScreen } = useCloseScreen();
  const uid = useUid();
  const [functionName, setFunctionName] = useState<keyof typeof CONFIRMATION_TEXTS | null>(null);

  function openEditor(): void {
    onClose();
    navigation.navigate('EditCircle', { circleId });
  }

  function closeCircle(): void {
    closeScreen();
    clearCircleCache(queryClient, uid, circleId);
  }

  if (functionName) {
    return (
      <ConfirmActionSheet
        texts={CONFIRMATION_TEXTS[functionName]}
        write={({ functions }) => callFunction(functions, functionName, { circleId })}
        onSuccess={closeCircle}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={circlesStrings.options} onClose={onClose}>
      {isOwner ? (
        <ListGroup>
          <ListRow icon={Pencil} title={circlesStrings.form.editTitle} onPress={openEditor} />
          <ListRow
            icon={LogOut}
            title={circlesStrings.leaving.title}
            subtitle={circlesStrings.ownerLeavingHint}
          />
          <ListRow
            icon={Trash}
            title={circlesStrings.deletion.title}
            isDestructive
            onPress={() => setFunctionName('deleteCircle')}
          />
        </ListGroup>
      ) : (
        <ListGroup>
          <ListRow
            icon={LogOut}
            title={circlesStrings.leaving.title}
            isDestructive
            onPress={() => setFunctionName('leaveCircle')}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
