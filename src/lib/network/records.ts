import type { UserDocument } from '../account/documents';
import type { StoredTimestamp } from '../backend/fields';
import type { CircleDocument, MemberDocument } from '../circles/documents';
import type {
  BlockedUserDocument,
  CommentDocument,
  FollowDocument,
  PrayerRequestDocument,
  ReportDocument,
  RequestUpdateDocument,
} from '../prayer/documents';

type PlainValue<Value> = Value extends StoredTimestamp ? number : Value;

/** A document as the app holds it: plain JSON, with its id and with times in epoch milliseconds. */
export type DocumentRecord<Document> = { id: string } & {
  [Field in keyof Document]: PlainValue<Document[Field]>;
};

export type Profile = DocumentRecord<UserDocument>;
export type BlockedUser = DocumentRecord<BlockedUserDocument>;
export type PrayerRequest = DocumentRecord<PrayerRequestDocument>;
export type RequestComment = DocumentRecord<CommentDocument>;
export type RequestUpdate = DocumentRecord<RequestUpdateDocument>;
export type Follow = DocumentRecord<FollowDocument>;
export type Report = DocumentRecord<ReportDocument>;
export type Circle = DocumentRecord<CircleDocument>;
export type Member = DocumentRecord<MemberDocument>;

export type JoinedCircle = Circle & { isUnread: boolean };
export type FeedItem = PrayerRequest & { circleName?: string; hasUnseenUpdate?: boolean };
