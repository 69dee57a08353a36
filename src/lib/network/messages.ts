import { z } from 'zod';

// Editors type these documents in the console, so the app validates each one that it receives.

export const messageSchema = z.object({
  id: z.string(),
  recipientUid: z.string(),
  title: z.string(),
  body: z.string(),
  sentAt: z.number(),
});

export const feastNewsSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  date: z.iso.date(),
});

export type Message = z.infer<typeof messageSchema>;
export type FeastNews = z.infer<typeof feastNewsSchema>;

/** Logs and skips a record that does not match `schema`, so that one mistyped document hides no other. */
export function selectValidRecords<T>(records: { id: string }[], schema: z.ZodType<T>): T[] {
  return records.flatMap((record) => {
    const result = schema.safeParse(record);
    if (result.success) return [result.data];
    console.warn(`document "${record.id}" is invalid`, result.error);
    return [];
  });
}
