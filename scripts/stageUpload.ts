import path from 'node:path';
import { parseArgs } from 'node:util';
import { CACHE_DIRECTORY } from '../content/paths';
import { runCommand } from '../content/runCommand';
import { readDurationSec } from './publishing/audioDuration';
import { stagePacks } from './publishing/packStaging';
import { stageRecordings } from './publishing/recordingStaging';
import { buildReleasePacks } from './publishing/releasePacks';
import { DEFAULT_UPLOAD_DIRECTORY } from './publishing/uploadDirectory';

const RELEASE_PACKS_DIRECTORY = path.join(CACHE_DIRECTORY, 'release-packs');

/** Publishing distributes the texts, so the rights decisions of a release apply. */
async function stageReleasePacks(uploadDirectory: string): Promise<void> {
  await buildReleasePacks(RELEASE_PACKS_DIRECTORY);
  const versions = stagePacks(RELEASE_PACKS_DIRECTORY, uploadDirectory);
  console.log(`Staged ${Object.keys(versions).length} packs.`);
}

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      directory: { type: 'string', default: DEFAULT_UPLOAD_DIRECTORY },
      recordings: { type: 'string' },
      'skip-packs': { type: 'boolean' },
    },
  });
  const { directory: uploadDirectory, recordings: recordingsDirectory, 'skip-packs': skipsPacks } = values;
  if (skipsPacks && !recordingsDirectory) throw new Error('--skip-packs requires --recordings');

  if (!skipsPacks) await stageReleasePacks(uploadDirectory);
  if (recordingsDirectory) {
    const { chapterCount, trackCount } = await stageRecordings({
      recordingsDirectory,
      uploadDirectory,
      readDurationSec,
    });
    console.log(`Staged ${chapterCount} chapters and ${trackCount} tracks.`);
  }
  console.log(`Upload the contents of ${uploadDirectory} to the media host.`);
});
