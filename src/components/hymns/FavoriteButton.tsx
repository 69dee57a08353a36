import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { hymnStrings } from '@/constants/strings/hymns';
import { hymnFavoritesStore, toggleFavoriteHymn } from '@/store/hymns/favorites';
import { useStoredValue } from '@/store/persistence';

export function FavoriteButton({ hymnId }: { hymnId: string }): ReactElement {
  const isFavorite = useStoredValue(hymnFavoritesStore).includes(hymnId);
  return (
    <IconButton
      icon={Star}
      isFilled={isFavorite}
      color={isFavorite ? 'primary' : 'mutedText'}
      label={isFavorite ? hymnStrings.removeFavorite : hymnStrings.addFavorite}
      onPress={() => toggleFavoriteHymn(hymnId)}
    />
  );
}
