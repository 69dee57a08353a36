import { onlineManager, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { audioStrings } from '@/constants/strings/audio';
import { useHasFirstScreenLoaded } from '@/hooks/useHasFirstScreenLoaded';
import { PACK_QUERY_KEY } from '@/hooks/usePackQuery';
import { readContentVersions } from '@/repository/firestore/contentVersions';
import type { Services } from '@/services';
import { showToast } from '@/store/toast';
import { getAudioCatalogQuery } from './audio/catalogQueries';
import { createDownloadQueue, type DownloadQueue } from './audio/downloadQueue';
import { createPlaybackController, type PlaybackController } from './audio/playbackController';
import { useServices } from './ServicesProvider';
import { type ContentSync, createContentSync } from './sync/contentSync';

type Media = { playback: PlaybackController; downloadQueue: DownloadQueue; contentSync: ContentSync };

const MediaContext = createContext<Media | null>(null);

function createMedia(services: Services, queryClient: QueryClient): Media {
  return {
    downloadQueue: createDownloadQueue(services),
    playback: createPlaybackController({
      ...services,
      isOnline: () => onlineManager.isOnline(),
      loadAudioCatalog: () => queryClient.ensureQueryData(getAudioCatalogQuery(services.mediaStore)),
      reportFailure: (failure) => showToast(audioStrings.playbackFailures[failure]),
    }),
    contentSync: createContentSync({
      services,
      async readPublishedVersions() {
        const firebase = services.getFirebase();
        return firebase ? readContentVersions(firebase.firestore) : {};
      },
      reloadContent: () => void queryClient.invalidateQueries({ queryKey: [PACK_QUERY_KEY] }),
    }),
  };
}

/** Runs pending transfers now, on reconnection and on return to the app. Returns the stop function. */
function startTransfers({ downloadQueue, contentSync }: Media): () => void {
  function runPendingTransfers(): void {
    if (!onlineManager.isOnline()) return;
    void downloadQueue.resumeDownloads();
    void contentSync.syncIfDue();
  }

  void downloadQueue.reconcileFiles();
  runPendingTransfers();
  const unsubscribeFromConnectivity = onlineManager.subscribe(runPendingTransfers);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') runPendingTransfers();
  });

  return () => {
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
  };
}

export function MediaProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const queryClient = useQueryClient();
  const [media] = useState(() => createMedia(services, queryClient));
  const hasFirstScreenLoaded = useHasFirstScreenLoaded();

  useEffect(() => {
    if (hasFirstScreenLoaded) return startTransfers(media);
  }, [media, hasFirstScreenLoaded]);
  useEffect(() => () => media.playback.stopPlayback(), [media]);

  return <MediaContext value={media}>{children}</MediaContext>;
}

export function useMedia(): Media {
  const media = use(MediaContext);
  if (!media) throw new Error('useMedia must be called inside MediaProvider');
  return media;
}
