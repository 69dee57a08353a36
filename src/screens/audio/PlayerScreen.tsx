import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Headphones from 'lucide-react-native/icons/headphones';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { ContinueListeningRow } from '@/components/audio/ContinueListeningRow';
import { PlayerArtwork } from '@/components/audio/PlayerArtwork';
import { SeekBar } from '@/components/audio/SeekBar';
import { SleepTimerChip } from '@/components/audio/SleepTimerChip';
import { SpeedControl } from '@/components/audio/SpeedControl';
import { TransportControls } from '@/components/audio/TransportControls';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Banner } from '@/components/ui/Banner';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { MessageState } from '@/components/ui/MessageState';
import { audioStrings } from '@/constants/strings/audio';
import { commonStrings } from '@/constants/strings/common';
import { useOpenPassage } from '@/hooks/bible/useOpenPassage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getPlayerFailure } from '@/lib/audio/playback';
import { useMedia } from '@/providers/MediaProvider';
import { usePlaybackStore } from '@/store/media/playback';

const strings = audioStrings.player;

export function PlayerScreen(): ReactElement {
  const navigation = useNavigation();
  const openPassage = useOpenPassage();
  const { playback } = useMedia();
  const isOnline = useIsOnline();
  const item = usePlaybackStore((state) => state.item);
  const hasFailed = usePlaybackStore(({ status }) => status === 'failed');

  if (!item) {
    return (
      <ScrollScreen title={strings.title}>
        <ContinueListeningRow />
        <MessageState
          icon={Headphones}
          title={strings.empty}
          hint={strings.emptyHint}
          action={{ label: audioStrings.title, onPress: () => navigation.navigate('AudioBible') }}
        />
      </ScrollScreen>
    );
  }

  const { target } = item;
  return (
    <ScrollScreen title={strings.title} hidesMiniPlayer>
      <PlayerArtwork item={item} />
      {hasFailed && (
        <Banner
          tone="error"
          message={audioStrings.playbackFailures[getPlayerFailure(item, isOnline)]}
          action={{ label: commonStrings.retry, onPress: playback.togglePlayback }}
        />
      )}
      <SeekBar key={item.id} durationSec={item.durationSec} />
      <TransportControls target={target} />
      {target.kind === 'chapter' && <SpeedControl />}
      <ChipRow justifyContent="center">
        <SleepTimerChip />
        {target.kind === 'chapter' && (
          <>
            <Chip icon={BookOpen} label={strings.readText} onPress={() => openPassage(target.location)} />
            <Chip
              icon={List}
              label={strings.chapters}
              onPress={() => navigation.navigate('AudioBible', { book: String(target.location.book) })}
            />
          </>
        )}
      </ChipRow>
    </ScrollScreen>
  );
}
