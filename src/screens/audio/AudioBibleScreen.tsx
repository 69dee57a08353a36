import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Headphones from 'lucide-react-native/icons/headphones';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { AudioChapterList } from '@/components/audio/AudioChapterList';
import { ContinueListeningRow } from '@/components/audio/ContinueListeningRow';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { MessageState } from '@/components/ui/MessageState';
import { audioStrings } from '@/constants/strings/audio';
import { commonStrings } from '@/constants/strings/common';
import { useAudioCatalog } from '@/hooks/audio/useAudioCatalog';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getChapterCount } from '@/lib/bible/books';
import { parsePassageIdOrThrow } from '@/lib/bible/passage';
import { biblePositionStore } from '@/store/biblePosition';
import { audioDownloadsStore } from '@/store/media/audioDownloads';
import { listeningPositionStore } from '@/store/media/playback';
import { useStoredEntries } from '@/store/persistence';

/** The book last heard, or else one with downloads, or else the book last read. */
function getDefaultBook(): number {
  const downloadedChapterId = Object.keys(audioDownloadsStore.state.getState()).at(-1);
  const passageId =
    listeningPositionStore.getValue()?.chapterId ?? downloadedChapterId ?? biblePositionStore.getValue();
  return parsePassageIdOrThrow(passageId).book;
}

export function AudioBibleScreen({ route }: StaticScreenProps<{ book?: string } | undefined>): ReactElement {
  const navigation = useNavigation();
  const [defaultBook] = useState(getDefaultBook);
  const initialBook = Number(route.params?.book ?? defaultBook);
  if (getChapterCount(initialBook) === 0) return <NotFoundScreen />;

  return (
    <Screen
      title={audioStrings.title}
      actions={
        <IconButton
          icon={HardDrive}
          label={audioStrings.storage.title}
          onPress={() => navigation.navigate('AudioDownloads')}
        />
      }
    >
      <AudioBibleContent key={initialBook} initialBook={initialBook} />
    </Screen>
  );
}

function AudioBibleContent({ initialBook }: { initialBook: number }): ReactElement {
  const navigation = useNavigation();
  const [book, setBook] = useState(initialBook);
  const isOnline = useIsOnline();
  const { data: catalog, isLoading, isLoadingError, refetch } = useAudioCatalog();

  // Downloaded chapters never wait for the catalog.
  const hasDownloads = Object.keys(useStoredEntries(audioDownloadsStore)).length > 0;
  if (!hasDownloads && isLoading) return <LoadingState />;
  if (!hasDownloads && catalog && Object.keys(catalog.chapters).length === 0) {
    return (
      <ScrollBody>
        <MessageState
          icon={Headphones}
          title={audioStrings.noRecordings}
          hint={audioStrings.noRecordingsHint}
        />
      </ScrollBody>
    );
  }

  return (
    <AudioChapterList book={book} catalog={catalog} onSelectBook={setBook}>
      {!isOnline && (
        <Banner
          tone="warning"
          icon={WifiOff}
          message={audioStrings.offline}
          action={{ label: audioStrings.storage.title, onPress: () => navigation.navigate('AudioDownloads') }}
        />
      )}
      {isOnline && isLoadingError && (
        <Banner
          tone="warning"
          message={audioStrings.catalogFailed}
          action={{ label: commonStrings.retry, onPress: refetch }}
        />
      )}
      <ContinueListeningRow />
    </AudioChapterList>
  );
}
