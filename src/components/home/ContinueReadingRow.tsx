import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { bibleStrings } from '@/constants/strings/bible';
import { useBiblePosition } from '@/hooks/bible/useBiblePosition';
import { formatReference } from '@/lib/bible/referenceFormat';

export function ContinueReadingRow(): ReactElement {
  const navigation = useNavigation();
  const [position] = useBiblePosition();
  return (
    <ListRow
      icon={BookOpen}
      title={bibleStrings.continueReading}
      subtitle={formatReference(position)}
      onPress={() => navigation.navigate('Tabs', { screen: 'Bible' })}
    />
  );
}
