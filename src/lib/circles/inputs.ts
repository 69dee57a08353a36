import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema } from '../backend/fields';

export const CIRCLE_NAME_MAX_LENGTH = 60;
export const CIRCLE_DESCRIPTION_MAX_LENGTH = 300;

/** The rules read one membership per circle in a query, and may read at most ten documents. */
export const MAX_CIRCLES_PER_QUERY = 10;

const CIRCLE_VISIBILITIES = ['private', 'public'] as const;

export type CircleVisibility = (typeof CIRCLE_VISIBILITIES)[number];

const circleTextSchema = z.object({
  name: createRequiredTextSchema(CIRCLE_NAME_MAX_LENGTH),
  description: createTextSchema(CIRCLE_DESCRIPTION_MAX_LENGTH),
});

export const circleFormSchema = circleTextSchema.extend({ visibility: z.enum(CIRCLE_VISIBILITIES) });

export type CircleForm = z.infer<typeof circleFormSchema>;
