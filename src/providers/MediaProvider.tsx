import { onlineManager, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { audioStrings } from '@/constants/strings/audio';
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

/** Keeps file and network work, and the loading of the Firebase SDK, out of the launch. */
const LAUNCH_DELAY_MS = 3000;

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

/** Runs pending transfers after launch, on reconnection and on return to the app. Returns the stop function. */
function scheduleTransfers({ downloadQueue, contentSync }: Media): () => void {
  function runPendingTransfers(): void {
    if (!onlineManager.isOnline()) return;
    void downloadQueue.resumeDownloads();
    void contentSync.syncIfDue();
  }

  const launchTimer = setTimeout(() => {
    void downloadQueue.reconcileFiles();
    runPendingTransfers();
  }, LAUNCH_DELAY_MS);
  const unsubscribeFromConnectivity = onlineManager.subscribe(runPendingTransfers);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') runPendingTransfers();
  });

  return () => {
    clearTimeout(launchTimer);
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
  };
}

export function MediaProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const queryClient = useQueryClient();
  const [media] = useState(() => createMedia(services, queryClient));

  useEffect(() => scheduleTransfers(media), [media]);
  useEffect(() => () => media.playback.stopPlayback(), [media]);

  return <MediaContext value={media}>{children}</MediaContext>;
}

export function useMedia(): Media {
  const media = use(MediaContext);
  if (!media) throw new Error('useMedia must be called inside MediaProvider');
  return media;
}
