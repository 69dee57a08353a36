import {
  type AuthorIdentity,
  type CommentDocument,
  EMPTY_REACTION_COUNTS,
  type PrayerRequestDocument,
  type ReactionDocument,
  type ReportDocument,
  type RequestAuthorDocument,
  type RequestStatus,
  type RequestUpdateDocument,
} from '@/lib/prayer/documents';
import { REPORT_COUNT_TO_HIDE } from '@/lib/prayer/inputs';
import type { DocumentEntry } from '../writeDocuments';
import type { SeedAccount } from './accounts';
import type { SeedRequest } from './requests';
import { getPastTimestamp } from './timestamps';

function getIdentity(request: SeedRequest, account: SeedAccount): AuthorIdentity {
  const isAnonymous = request.anonymous && account === request.author;
  return isAnonymous ? {} : { authorUid: account.uid, authorDisplayName: account.displayName };
}

function getStatus({ reporters = [], isAnswered }: SeedRequest): RequestStatus {
  if (reporters.length >= REPORT_COUNT_TO_HIDE) return 'hidden';
  return isAnswered ? 'answered' : 'open';
}

/** `reactionCounts` starts empty, and the `countReaction` trigger fills it. */
function buildRequest(request: SeedRequest): PrayerRequestDocument {
  const createdAt = getPastTimestamp(request.ageHours);
  const lastUpdateAt = request.update ? getPastTimestamp(request.ageHours / 2) : null;
  return {
    ...getIdentity(request, request.author),
    title: request.title,
    body: request.body,
    anonymous: request.anonymous ?? false,
    circleId: request.circle?.id ?? null,
    isPublic: request.circle?.visibility !== 'private',
    status: getStatus(request),
    reactionCounts: EMPTY_REACTION_COUNTS,
    commentCount: request.comments?.length ?? 0,
    createdAt,
    updatedAt: createdAt,
    answeredAt: request.isAnswered ? lastUpdateAt : null,
    lastUpdateAt,
  };
}

export function buildRequestDocuments(request: SeedRequest): DocumentEntry[] {
  const {
    id,
    author,
    ageHours,
    title,
    body,
    update,
    comments = [],
    reactions = [],
    reporters = [],
  } = request;
  const requestPath = `prayerRequests/${id}`;
  const requestDocument = buildRequest(request);
  const authorship: RequestAuthorDocument = { authorUid: author.uid, createdAt: requestDocument.createdAt };
  const createdAt = getPastTimestamp(ageHours / 2);
  const updates: DocumentEntry<RequestUpdateDocument>[] = update
    ? [[`${requestPath}/updates/update-0`, { body: update, createdAt }]]
    : [];

  return [
    [requestPath, requestDocument],
    [`prayerRequestAuthors/${id}`, authorship],
    ...updates,
    ...comments.map(([account, commentBody], index): DocumentEntry<CommentDocument> => [
      `${requestPath}/comments/comment-${index}`,
      {
        ...getIdentity(request, account),
        body: commentBody,
        isByRequestAuthor: account === author,
        createdAt: getPastTimestamp(ageHours / (index + 2)),
      },
    ]),
    ...reactions.map(([{ uid }, emoji]): DocumentEntry<ReactionDocument> => [
      `${requestPath}/reactions/${uid}`,
      { requestId: id, uid, emoji },
    ]),
    ...reporters.map(({ uid }, index): DocumentEntry<ReportDocument> => [
      `reports/${id}-${index}`,
      {
        requestId: id,
        commentId: null,
        reporterUid: uid,
        reason: 'spam',
        state: 'open',
        title,
        body,
        createdAt,
      },
    ]),
  ];
}
