import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { formatPassageId, parsePassageIdOrThrow } from '@/lib/bible/passage';
import { passageIdSchema } from '@/lib/bible/passageIdSchema';
import type { CommentaryNote } from '@/lib/commentary/commentaryPack';

const textSchema = z.string().nonempty();

const inlineSchema = z.union([textSchema, z.strictObject({ text: textSchema, passageId: passageIdSchema })]);

const blockSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('heading'), text: textSchema }),
  z.strictObject({ type: z.literal('paragraph'), content: z.array(inlineSchema).nonempty() }),
]);

const noteFileSchema = z.array(
  z.strictObject({
    passageId: passageIdSchema.transform((passageId) => formatPassageId(parsePassageIdOrThrow(passageId))),
    blocks: z.array(blockSchema).nonempty(),
  }),
);

/** Reads every `.json` file of `notesDirectory`, in the order of their names. */
export function readOperatorNotes(notesDirectory: string): CommentaryNote[] {
  const fileNames = readdirSync(notesDirectory).filter((fileName) => /\.json$/i.test(fileName));
  if (fileNames.length === 0)
    throw new Error(`notesDirectory must contain a .json file, received "${notesDirectory}"`);
  return fileNames.sort().flatMap((fileName) => readNoteFile(path.join(notesDirectory, fileName)));
}

function readNoteFile(filePath: string): CommentaryNote[] {
  try {
    // TextDecoder drops the byte order mark that Windows editors write, and rejects other encodings.
    const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath));
    return noteFileSchema.parse(JSON.parse(text));
  } catch (error) {
    const problem = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`"${filePath}" must be a UTF-8 JSON array of notes on existing verses:\n${problem}`, {
      cause: error,
    });
  }
}
