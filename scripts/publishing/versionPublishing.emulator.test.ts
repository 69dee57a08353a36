import { rmSync } from 'node:fs';
import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setAdminEnvironment } from '../../dev/backend/adminEnvironment';
import { UNIT_TEST_ADDRESS } from '../../dev/environment';
import { setUpMediaHost } from '../../dev/testing/mediaHost';
import { writePackVersion } from '../../dev/testing/packVersions';
import { stagePacks } from './packStaging';
import { publishVersions } from './versionPublishing';

setAdminEnvironment(UNIT_TEST_ADDRESS);
const firestore = getFirestore(initializeApp());
const versionDocument = firestore.doc('contentVersions/topics');
const host = setUpMediaHost();

function stageTopicsPack(text, version) {
  const packsDirectory = path.join(host.directory, 'build');
  const entry = writePackVersion(packsDirectory, 'topics', { index: text }, { version });
  return { entry, versions: stagePacks(packsDirectory, host.directory) };
}

function publishTopicsPack(text, version) {
  return publishVersions(firestore, host.url, stageTopicsPack(text, version).versions);
}

async function readPublishedVersion() {
  return (await versionDocument.get()).get('version');
}

beforeEach(async () => {
  await versionDocument.delete();
  await publishTopicsPack('original', 2);
});

afterAll(() => firestore.terminate());

it('records a newer version', async () => {
  await publishTopicsPack('corrected', 3);

  expect(await readPublishedVersion()).toBe(3);
});

it('skips a pack that is already published', async () => {
  expect(await publishTopicsPack('original', 2)).toEqual([]);
});

it('refuses changed content under the same version', async () => {
  await expect(publishTopicsPack('corrected', 2)).rejects.toThrow('must be greater than 2, received 2');
});

it('records nothing while a file is missing from the host', async () => {
  const { entry, versions } = stageTopicsPack('corrected', 3);
  rmSync(path.join(host.directory, 'packs', `${entry.files[0].sha256}.json`));

  await expect(publishVersions(firestore, host.url, versions)).rejects.toThrow('returned status 404');
  expect(await readPublishedVersion()).toBe(2);
});
