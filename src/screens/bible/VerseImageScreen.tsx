import type { StaticScreenProps } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { HighlightPicker } from '@/components/bible/HighlightPicker';
import { PassageText } from '@/components/bible/PassageText';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { bibleStrings } from '@/constants/strings/bible';
import { commonStrings } from '@/constants/strings/common';
import { useSharing } from '@/hooks/useSharing';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { HighlightColor } from '@/lib/bible/annotations';
import { listVerseLocations, parsePassageId } from '@/lib/bible/passage';
import { formatReference } from '@/lib/bible/referenceFormat';

const MAX_IMAGE_VERSE_COUNT = 12;

export function VerseImageScreen({ route }: StaticScreenProps<{ passageId: string }>): ReactElement {
  const sharing = useSharing();
  const colors = useThemeColors();
  const imageRef = useRef<View>(null);
  const [color, setColor] = useState<HighlightColor | null>('purple');
  const passage = parsePassageId(route.params.passageId);
  if (!passage) return <NotFoundScreen />;

  if (listVerseLocations(passage).length > MAX_IMAGE_VERSE_COUNT) {
    return (
      <ScrollScreen title={bibleStrings.image.title}>
        <Banner tone="warning" message={bibleStrings.image.tooLong} />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      title={bibleStrings.image.title}
      footer={
        <Button
          icon={Share2}
          label={bibleStrings.image.share}
          onPress={() => sharing.shareViewImage(imageRef)}
        />
      }
    >
      <View
        ref={imageRef}
        collapsable={false}
        style={{ padding: 18, backgroundColor: color ? colors[`${color}Highlight`] : colors.journal }}
      >
        <Card minHeight={300} justifyContent="center" backgroundColor="journal">
          <PassageText passage={passage} isCentered />
          <AppText variant="strong" color="journalRule" isCentered>
            {formatReference(passage)}
          </AppText>
          <AppText variant="display" color="primary" isCentered>
            {commonStrings.appName}
          </AppText>
        </Card>
      </View>
      <HighlightPicker value={color} onChange={setColor} />
    </ScrollScreen>
  );
}
