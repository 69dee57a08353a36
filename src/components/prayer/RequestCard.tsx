import { useNavigation } from '@react-navigation/native';
import { XStack } from '@tamagui/stacks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { prayerStrings } from '@/constants/strings/prayer';
import type { FeedItem } from '@/lib/network/records';
import { REACTION_EMOJIS } from '@/lib/prayer/inputs';
import { formatNumber } from '@/lib/text/digits';
import { AuthorLine } from './AuthorLine';
import { getRequestBadges } from './requestBadges';

function formatReactionSummary({ reactionCounts }: FeedItem): string {
  const usedEmojis = REACTION_EMOJIS.filter((emoji) => reactionCounts[emoji] > 0);
  const totalCount = usedEmojis.reduce((sum, emoji) => sum + reactionCounts[emoji], 0);
  return totalCount === 0
    ? prayerStrings.firstToPray
    : `${usedEmojis.join(' ')}  ${formatNumber(totalCount)}`;
}

export function RequestCard({ request }: { request: FeedItem }): ReactElement {
  const navigation = useNavigation();
  const badges = getRequestBadges(request);
  const authorName = request.authorDisplayName ?? prayerStrings.anonymous;

  return (
    <Touchable
      label={[request.title, authorName, ...badges.map(({ label }) => label)].join('، ')}
      onPress={() => navigation.navigate('PrayerRequest', { requestId: request.id })}
    >
      <Card paddingBottom={10}>
        <AuthorLine content={request}>
          {badges.map((badge, index) => (
            <Badge key={index} {...badge} />
          ))}
        </AuthorLine>
        <AppText variant="strong">{request.title}</AppText>
        <AppText color="secondaryText" numberOfLines={3} style={{ marginTop: -6 }}>
          {request.body}
        </AppText>
        <XStack
          flexWrap="wrap"
          paddingTop={8}
          columnGap={12}
          justifyContent="space-between"
          borderTopWidth={1}
          borderColor="border"
        >
          <AppText variant="small" color="secondaryText">
            {formatReactionSummary(request)}
          </AppText>
          <XStack gap={6} alignItems="center">
            <Icon icon={MessageCircle} size={16} color="mutedText" />
            <AppText variant="small" color="mutedText">
              {prayerStrings.formatCommentCount(request.commentCount)}
            </AppText>
          </XStack>
        </XStack>
      </Card>
    </Touchable>
  );
}
