import { AudioBibleScreen } from '@/screens/audio/AudioBibleScreen';
import { AudioDownloadsScreen } from '@/screens/audio/AudioDownloadsScreen';
import { PlayerScreen } from '@/screens/audio/PlayerScreen';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { MusicScreen } from '@/screens/music/MusicScreen';
import { ContentSyncScreen } from '@/screens/sync/ContentSyncScreen';

export const mediaRoutes = {
  AudioBible: { screen: AudioBibleScreen, linking: 'audio' },
  AudioDownloads: { screen: AudioDownloadsScreen, linking: 'audio/downloads' },
  Player: { screen: PlayerScreen, linking: 'player' },
  Music: { screen: MusicScreen, linking: 'music' },
  Backup: { screen: BackupScreen, linking: 'backup' },
  ContentSync: { screen: ContentSyncScreen, linking: 'sync' },
};
