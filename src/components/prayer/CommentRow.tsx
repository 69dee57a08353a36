import { XStack, YStack } from '@tamagui/stacks';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { prayerStrings } from '@/constants/strings/prayer';
import type { RequestComment } from '@/lib/network/records';
import { AuthorLine } from './AuthorLine';

type CommentRowProps = { comment: RequestComment; onOpenOptions(): void };

export function CommentRow({ comment, onOpenOptions }: CommentRowProps): ReactElement {
  return (
    <YStack paddingBottom={10} borderBottomWidth={1} borderColor="border">
      <XStack>
        <YStack flex={1}>
          <AuthorLine content={comment}>
            {comment.isByRequestAuthor && <Badge label={prayerStrings.comments.byRequestAuthor} />}
          </AuthorLine>
        </YStack>
        <IconButton
          icon={Ellipsis}
          size={18}
          label={prayerStrings.comments.options}
          onPress={onOpenOptions}
        />
      </XStack>
      <YStack paddingStart={50}>
        <AppText>{comment.body}</AppText>
      </YStack>
    </YStack>
  );
}
