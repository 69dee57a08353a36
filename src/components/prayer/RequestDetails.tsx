import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { prayerStrings } from '@/constants/strings/prayer';
import type { PrayerRequest } from '@/lib/network/records';
import { AuthorActions } from './AuthorActions';
import { AuthorLine } from './AuthorLine';
import { FollowButton } from './FollowButton';
import { ReactionBar } from './ReactionBar';
import { getRequestBadges } from './requestBadges';
import { UpdateList } from './UpdateList';

type RequestDetailsProps = { request: PrayerRequest; circleName?: string; isAuthor: boolean };

/** Everything above a request's comments. */
export function RequestDetails({ request, circleName, isAuthor }: RequestDetailsProps): ReactElement {
  return (
    <YStack paddingTop={4} gap={12}>
      <Card>
        <AuthorLine content={request}>
          {request.updatedAt > request.createdAt && <Badge label={prayerStrings.edited} />}
          {getRequestBadges({ status: request.status, circleName }).map((badge, index) => (
            <Badge key={index} {...badge} />
          ))}
        </AuthorLine>
        <AppText role="heading" variant="heading">
          {request.title}
        </AppText>
        <AppText selectable>{request.body}</AppText>
      </Card>
      {request.status !== 'hidden' && (
        <>
          <ReactionBar request={request} />
          {isAuthor ? <AuthorActions request={request} /> : <FollowButton request={request} />}
        </>
      )}
      <UpdateList requestId={request.id} />
      <SectionTitle>{prayerStrings.formatCommentCount(request.commentCount)}</SectionTitle>
    </YStack>
  );
}
