import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { runCommand } from '../content/runCommand';
import { readStagedVersions } from './publishing/packStaging';
import { DEFAULT_UPLOAD_DIRECTORY } from './publishing/uploadDirectory';
import { publishVersions } from './publishing/versionPublishing';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      directory: { type: 'string', default: DEFAULT_UPLOAD_DIRECTORY },
      project: { type: 'string' },
      'media-url': { type: 'string' },
    },
  });
  const { directory, project: projectId, 'media-url': mediaUrl } = values;
  if (!projectId || !mediaUrl) throw new Error('--project and --media-url are required');

  const stagedVersions = readStagedVersions(directory);
  const packNames = await publishVersions(
    getFirestore(initializeApp({ projectId })),
    mediaUrl,
    stagedVersions,
  );
  console.log(
    packNames.length > 0 ? `Published: ${packNames.join(', ')}` : 'Every pack is already published.',
  );
});
