import { z } from 'zod';
import { createRequiredTextSchema, documentIdSchema } from '../backend/fields';

export const FEED_PAGE_SIZE = 50;
export const REQUEST_TITLE_MAX_LENGTH = 80;
export const REQUEST_BODY_MAX_LENGTH = 1000;
export const UPDATE_MAX_LENGTH = 1000;
export const COMMENT_MAX_LENGTH = 500;
export const MAX_REQUESTS_PER_DAY = 5;
export const REPORT_COUNT_TO_HIDE = 3;

export const REACTION_EMOJIS = ['🙏', '❤️', '😢', '🕊️', '✨'] as const;
export const REPORT_REASONS = ['offensive', 'spam', 'privacy', 'misleading', 'other'] as const;
export const MODERATION_DECISIONS = ['restore', 'remove'] as const;

export type ReactionEmoji = (typeof REACTION_EMOJIS)[number];
export type ReportReason = (typeof REPORT_REASONS)[number];

export const requestTextSchema = z.object({
  title: createRequiredTextSchema(REQUEST_TITLE_MAX_LENGTH),
  body: createRequiredTextSchema(REQUEST_BODY_MAX_LENGTH),
});

export const requestFormSchema = requestTextSchema.extend({
  anonymous: z.boolean(),
  circleId: documentIdSchema.nullable(),
});

export const updateFormSchema = z.object({ body: createRequiredTextSchema(UPDATE_MAX_LENGTH) });

export const commentFormSchema = z.object({ body: createRequiredTextSchema(COMMENT_MAX_LENGTH) });

export type RequestForm = z.infer<typeof requestFormSchema>;
