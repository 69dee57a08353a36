import { z } from 'zod';
import { authorizationCodeExchangeSchema } from '../account/signInProtocol';
import { circleFormSchema } from '../circles/inputs';
import { inviteCodeSchema } from '../circles/inviteCode';
import {
  commentFormSchema,
  MODERATION_DECISIONS,
  REPORT_REASONS,
  requestFormSchema,
  requestTextSchema,
  updateFormSchema,
} from '../prayer/inputs';
import { documentIdSchema, idempotencyKeySchema } from './fields';

export const FUNCTIONS_REGION = 'europe-west1';

const idempotencyShape = { idempotencyKey: idempotencyKeySchema };
const requestTargetSchema = z.object({ requestId: documentIdSchema });
const circleTargetSchema = z.object({ circleId: documentIdSchema });
const memberTargetSchema = circleTargetSchema.extend({ memberUid: documentIdSchema });

/** A null `commentId` targets the request itself. */
const reportTargetSchema = requestTargetSchema.extend({ commentId: documentIdSchema.nullable() });

/** Every callable by name, with the schema of its input. */
export const CALLABLE_INPUT_SCHEMAS = {
  exchangeAuthorizationCode: authorizationCodeExchangeSchema,
  deleteAccount: z.object({}),

  createPrayerRequest: requestFormSchema.extend(idempotencyShape),
  editPrayerRequest: requestTargetSchema.extend(requestTextSchema.shape),
  setRequestAnswered: requestTargetSchema.extend({ isAnswered: z.boolean() }),
  deletePrayerRequest: requestTargetSchema,
  addRequestUpdate: requestTargetSchema.extend({ ...updateFormSchema.shape, ...idempotencyShape }),
  addComment: requestTargetSchema.extend({ ...commentFormSchema.shape, ...idempotencyShape }),
  deleteComment: requestTargetSchema.extend({ commentId: documentIdSchema }),

  reportContent: reportTargetSchema.extend({ reason: z.enum(REPORT_REASONS) }),
  resolveReports: reportTargetSchema.extend({ decision: z.enum(MODERATION_DECISIONS) }),

  createCircle: circleFormSchema.extend(idempotencyShape),
  joinPublicCircle: circleTargetSchema,
  joinCircleByCode: z.object({ inviteCode: inviteCodeSchema }),
  regenerateInviteCode: circleTargetSchema,
  removeCircleMember: memberTargetSchema,
  transferCircleOwnership: memberTargetSchema,
  leaveCircle: circleTargetSchema,
  deleteCircle: circleTargetSchema,
};

/** The callables that return a value. The others return null. */
type CallableOutputs = {
  exchangeAuthorizationCode: { customToken: string };
  createPrayerRequest: { requestId: string };
  addRequestUpdate: { updateId: string };
  addComment: { commentId: string };
  createCircle: { circleId: string; inviteCode: string };
  joinCircleByCode: { circleId: string };
  regenerateInviteCode: { inviteCode: string };
};

export type CallableName = keyof typeof CALLABLE_INPUT_SCHEMAS;

export type CallableInput<Name extends CallableName> = z.infer<(typeof CALLABLE_INPUT_SCHEMAS)[Name]>;

export type CallableOutput<Name extends CallableName> = Name extends keyof CallableOutputs
  ? CallableOutputs[Name]
  : void;

export type ReportTarget = z.infer<typeof reportTargetSchema>;
