import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { ContinueReadingRow } from '@/components/home/ContinueReadingRow';
import { DailyVerseCard } from '@/components/home/DailyVerseCard';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tile, TileGrid } from '@/components/ui/Tile';
import { bibleStrings } from '@/constants/strings/bible';
import { commonStrings } from '@/constants/strings/common';
import { homeStrings } from '@/constants/strings/home';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollScreen
      title={
        <AppText role="heading" variant="display" color="primary" maxFontSizeMultiplier={1}>
          {commonStrings.appName}
        </AppText>
      }
      actions={
        <IconButton
          icon={Search}
          label={bibleStrings.search.title}
          onPress={() => navigation.navigate('BibleSearch')}
        />
      }
    >
      <DailyVerseCard />
      <ListGroup>
        <ContinueReadingRow />
      </ListGroup>
      <SectionTitle>{homeStrings.sections}</SectionTitle>
      <TileGrid>
        <Tile
          icon={Search}
          tone="indigo"
          title={commonStrings.search}
          onPress={() => navigation.navigate('BibleSearch')}
        />
        <Tile
          icon={Bookmark}
          tone="rose"
          title={bibleStrings.annotations.title}
          onPress={() => navigation.navigate('Annotations')}
        />
      </TileGrid>
    </ScrollScreen>
  );
}
