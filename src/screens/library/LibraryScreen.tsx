import { useNavigation } from '@react-navigation/native';
import BookMarked from 'lucide-react-native/icons/book-marked';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Banner } from '@/components/ui/Banner';
import { QueryState } from '@/components/ui/QueryState';
import { Tile, TileGrid } from '@/components/ui/Tile';
import { libraryStrings } from '@/constants/strings/library';
import { usePackQuery } from '@/hooks/usePackQuery';
import { SHELF_IDS } from '@/lib/library/libraryPack';
import { readLibraryIndex } from '@/repository/library';

const SHELF_TILES = {
  bibleStories: { icon: BookMarked, tone: 'sand' },
  bookIntroductions: { icon: ScrollText, tone: 'indigo' },
  themes: { icon: Lightbulb, tone: 'mint' },
  profiles: { icon: UsersRound, tone: 'rose' },
} as const;

export function LibraryScreen(): ReactElement {
  const navigation = useNavigation();
  const indexQuery = usePackQuery(['libraryIndex'], readLibraryIndex);
  return (
    <ScrollScreen title={libraryStrings.title}>
      <QueryState query={indexQuery}>
        {(itemCounts) => (
          <>
            <TileGrid>
              {SHELF_IDS.map((shelfId) => (
                <Tile
                  key={shelfId}
                  {...SHELF_TILES[shelfId]}
                  title={libraryStrings.shelves[shelfId]}
                  subtitle={`${libraryStrings.descriptions[shelfId]}\n${libraryStrings.formatItemCount(shelfId, itemCounts[shelfId])}`}
                  onPress={() => navigation.navigate('LibraryShelf', { shelfId })}
                />
              ))}
            </TileGrid>
            <Banner tone="info" message={libraryStrings.notice} />
          </>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
