import { HymnScreen } from '@/screens/hymns/HymnScreen';
import { HymnsScreen } from '@/screens/hymns/HymnsScreen';

export const hymnsRoutes = {
  Hymns: { screen: HymnsScreen, linking: 'hymns' },
  Hymn: { screen: HymnScreen, linking: 'hymns/:hymnId' },
};
