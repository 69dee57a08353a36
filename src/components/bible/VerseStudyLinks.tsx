import { XStack } from '@tamagui/stacks';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Link2 from 'lucide-react-native/icons/link-2';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { commentaryStrings } from '@/constants/strings/commentary';
import { crossReferenceStrings } from '@/constants/strings/crossReferences';
import { entityStrings } from '@/constants/strings/entities';

const STUDY_LINKS = [
  { routeName: 'Commentary', label: commentaryStrings.title, icon: BookOpenText, tone: 'sand' },
  { routeName: 'CrossReferences', label: crossReferenceStrings.title, icon: Link2, tone: 'indigo' },
  { routeName: 'PassageEntities', label: entityStrings.passageTitle, icon: MapPinned, tone: 'mint' },
] as const;

export type StudyRouteName = (typeof STUDY_LINKS)[number]['routeName'];

export function VerseStudyLinks({ onOpen }: { onOpen(routeName: StudyRouteName): void }): ReactElement {
  return (
    <XStack flexWrap="wrap" gap={8}>
      {STUDY_LINKS.map(({ routeName, label, icon, tone }) => (
        <Touchable key={routeName} label={label} onPress={() => onOpen(routeName)} style={{ flexGrow: 1 }}>
          <Card padding={8} gap={2} alignItems="center" borderWidth={0} backgroundColor={`${tone}Fill`}>
            <Icon icon={icon} color="text" />
            <AppText variant="label">{label}</AppText>
          </Card>
        </Touchable>
      ))}
    </XStack>
  );
}
