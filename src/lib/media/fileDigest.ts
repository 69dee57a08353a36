import { z } from 'zod';

export const fileDigestSchema = z.object({
  sizeBytes: z.int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

/** What a downloaded file is verified against. */
export type FileDigest = z.infer<typeof fileDigestSchema>;
