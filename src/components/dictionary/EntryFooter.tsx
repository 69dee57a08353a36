import { StackActions, useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { dictionaryStrings } from '@/constants/strings/dictionary';
import type { DictionaryPage } from '@/hooks/dictionary/useDictionaryPage';
import { removeDiacritics } from '@/lib/search/normalization';

/** What follows one of these in a title is a qualifier or a synonym. */
const TITLE_SEPARATOR_PATTERN = /[([،/]/;

export function EntryFooter({ page }: { page: DictionaryPage }): ReactElement {
  const navigation = useNavigation();
  const bibleQuery = removeDiacritics(page.title.split(TITLE_SEPARATOR_PATTERN)[0]).trim();
  return (
    <YStack gap={8}>
      {page.relatedTitles.length > 0 && <SectionTitle>{dictionaryStrings.related}</SectionTitle>}
      <ChipRow>
        {page.relatedTitles.map((title) => (
          <Chip
            key={title}
            label={title}
            onPress={() => navigation.dispatch(StackActions.push('DictionaryEntry', { title }))}
          />
        ))}
      </ChipRow>
      <Button
        variant="secondary"
        icon={Search}
        label={dictionaryStrings.searchBible}
        onPress={() => navigation.navigate('BibleSearch', { query: bibleQuery })}
      />
      {page.hasImportedText && (
        <AppText variant="caption" color="mutedText" isCentered>
          {dictionaryStrings.sourcesNotice}
        </AppText>
      )}
    </YStack>
  );
}
