import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { audioStrings } from '@/constants/strings/audio';
import { parsePassageIdOrThrow } from '@/lib/bible/passage';
import { formatReference } from '@/lib/bible/referenceFormat';
import { useMedia } from '@/providers/MediaProvider';
import { listeningPositionStore, usePlaybackStore } from '@/store/media/playback';
import { useStoredValue } from '@/store/persistence';

/** Renders nothing before the first listening, and while the player holds a chapter. */
export function ContinueListeningRow(): ReactElement | null {
  const { playback } = useMedia();
  const position = useStoredValue(listeningPositionStore);
  const isListening = usePlaybackStore(({ item }) => item?.target.kind === 'chapter');
  if (!position || isListening) return null;

  const location = parsePassageIdOrThrow(position.chapterId);
  return (
    <ListGroup>
      <ListRow
        icon={Headphones}
        title={audioStrings.continueListening}
        subtitle={audioStrings.formatPosition(formatReference(location), position.positionSec)}
        onPress={() => playback.playTarget({ kind: 'chapter', location })}
      />
    </ListGroup>
  );
}
