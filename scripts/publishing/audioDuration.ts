import { parseFile } from 'music-metadata';

/** Rounds up to whole seconds. */
export async function readDurationSec(filePath: string): Promise<number> {
  const message = `${filePath} is not a playable recording`;
  const { format } = await parseFile(filePath, { duration: true, skipCovers: true }).catch(
    (cause: unknown) => {
      throw new Error(message, { cause });
    },
  );
  if (!format.duration) throw new Error(message);
  return Math.ceil(format.duration);
}
