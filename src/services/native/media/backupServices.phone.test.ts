import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { documentExchange } from './documentExchange';
import { deriveKey } from './keyDerivation';
import { passphraseHintStorage } from './passphraseHintStorage';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

it('derives the PBKDF2-HMAC-SHA256 test vector of RFC 7914', async () => {
  const key = await deriveKey('passwd', Buffer.from('salt'), 1);

  expect(Buffer.from(key).toString('hex')).toBe(
    '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc',
  );
});

it('shares a file that is still readable after the sheet closes', async () => {
  await documentExchange.shareJsonFile('backup.json', '{}');

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('{}');
});

it('offers files of every type, and resolves to null on a cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentExchange.pickDocument()).toBeNull();
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
});

it('measures a picked file whose provider reports no size', async () => {
  const file = new File(Paths.cache, 'picked');
  file.write('12345');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, size: null }] });

  expect(await documentExchange.pickDocument()).toMatchObject({ sizeBytes: 5 });
});

it.each(['تلميح جديد', ''])('replaces the stored hint with %j', async (hint) => {
  await passphraseHintStorage.writeHint('تلميح قديم');

  await passphraseHintStorage.writeHint(hint);

  expect(await passphraseHintStorage.readHint()).toBe(hint);
});
