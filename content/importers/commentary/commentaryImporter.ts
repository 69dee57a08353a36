import path from 'node:path';
import { z } from 'zod';
import { formatPassageId } from '@/lib/bible/passage';
import type { CommentaryNote } from '@/lib/commentary/commentaryPack';
import type { ImportContext, PackImporter } from '../../packImporter';
import { ROOT_DIRECTORY } from '../../paths';
import { readArticles } from '../aquifer';
import { readOperatorNotes } from './operatorNotes';
import { buildCommentaryPack } from './packFiles';

const workSettingsSchema = z.strictObject({
  name: z.string().trim().nonempty(),
  notice: z.string().trim().nonempty(),
  /** The operator's notes, relative to the repository root. Null selects the Tyndale notes. */
  notesDirectory: z.string().nullable(),
});

export function createCommentaryImporter(workSettings: z.input<typeof workSettingsSchema>): PackImporter {
  const { notesDirectory, ...work } = workSettingsSchema.parse(workSettings);
  return {
    sourceIds: notesDirectory === null ? ['studyNotes'] : [],
    async buildPack(context) {
      const notes =
        notesDirectory === null
          ? readTyndaleNotes(context)
          : readOperatorNotes(path.resolve(ROOT_DIRECTORY, notesDirectory));
      return buildCommentaryPack(work, notes);
    },
  };
}

function readTyndaleNotes(context: ImportContext): CommentaryNote[] {
  return readArticles(context, 'studyNotes')
    .filter(({ blocks }) => blocks.length > 0)
    .flatMap(({ passages, blocks }) =>
      passages.map((passage) => ({ passageId: formatPassageId(passage), blocks })),
    );
}
