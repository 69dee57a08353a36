import { nodeCryptography } from '../../../dev/fakes/media/nodeCryptography';
import { decryptBackup, encryptBackup, readBackupFile } from './backupEncryption';

const COMPOSED_PASSPHRASE = '\u0623بانا الذي';
const DECOMPOSED_PASSPHRASE = '\u0627\u0654بانا الذي';
let fileText;

function readText(text) {
  return readBackupFile({ sizeBytes: text.length, readText: async () => text });
}

function editFile(changes) {
  return JSON.stringify({ ...JSON.parse(fileText), ...changes });
}

async function decryptText(text, passphrase = COMPOSED_PASSPHRASE) {
  return decryptBackup(nodeCryptography, await readText(text), passphrase);
}

beforeAll(async () => {
  fileText = await encryptBackup(nodeCryptography, 'ملاحظة', { passphrase: DECOMPOSED_PASSPHRASE });
});

it('writes the fields of the format and no others', () => {
  expect(JSON.parse(fileText)).toEqual({
    format: 'mangaleya-backup',
    version: 1,
    iterations: 100_000,
    salt: expect.stringMatching(/^.{22}==$/),
    iv: expect.stringMatching(/^.{16}$/),
    ciphertext: expect.any(String),
  });
});

it('uses a new salt for each backup', async () => {
  const secondText = await encryptBackup(nodeCryptography, 'ملاحظة', { passphrase: DECOMPOSED_PASSPHRASE });

  expect(JSON.parse(secondText).salt).not.toBe(JSON.parse(fileText).salt);
});

it.each([
  ['composed', COMPOSED_PASSPHRASE],
  ['decomposed', DECOMPOSED_PASSPHRASE],
])('decrypts with a %s hamza', async (_, passphrase) => {
  expect(await decryptText(fileText, passphrase)).toBe('ملاحظة');
});

it('reads a file that an editor saved with a byte order mark and line breaks', async () => {
  expect(await decryptText(`\uFEFF${JSON.stringify(JSON.parse(fileText), null, 2)}\r\n`)).toBe('ملاحظة');
});

it('rejects a wrong passphrase', async () => {
  await expect(decryptText(fileText, 'ابانا الذي')).rejects.toMatchObject({ failure: 'decryption' });
});

it('rejects a ciphertext with one altered bit', async () => {
  const ciphertext = Buffer.from(JSON.parse(fileText).ciphertext, 'base64');
  ciphertext[0] ^= 1;

  await expect(decryptText(editFile({ ciphertext: ciphertext.toString('base64') }))).rejects.toMatchObject({
    failure: 'decryption',
  });
});

it.each([
  ['an empty file', () => '', 'empty'],
  ['a truncated file', () => fileText.slice(0, -20), 'corrupt'],
  ['a file without its salt', () => editFile({ salt: undefined }), 'corrupt'],
  ['a photo', () => Buffer.from('ffd8ffe000104a464946', 'hex').toString(), 'notBackup'],
  ['the JSON of another app', () => '{"version":1}', 'notBackup'],
  ['a newer format version', () => '{"format":"mangaleya-backup","version":2}', 'newerVersion'],
  ['fewer iterations', () => editFile({ iterations: 1 }), 'unsupportedIterations'],
  ['more iterations', () => editFile({ iterations: 2e9 }), 'unsupportedIterations'],
])('refuses %s before asking for the passphrase', async (_, createText, failure) => {
  await expect(readText(createText())).rejects.toMatchObject({ failure });
});

it('refuses a file over 100 MB without reading it', async () => {
  const document = { sizeBytes: 104_857_601, readText: jest.fn() };

  await expect(readBackupFile(document)).rejects.toMatchObject({ failure: 'tooLarge' });
  expect(document.readText).not.toHaveBeenCalled();
});

it('reports a file that the system cannot read', async () => {
  const document = { sizeBytes: 1, readText: () => Promise.reject(new Error('not UTF-8')) };

  await expect(readBackupFile(document)).rejects.toMatchObject({ failure: 'unreadable' });
});
