import { aesEncryptAsync, digest } from 'expo-crypto';
import { expoCryptography } from './expoCryptography';

jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: jest.fn() },
  CryptoDigestAlgorithm: {},
  aesEncryptAsync: jest.fn(),
  digest: jest.fn(),
}));

it('separates the IV from the ciphertext and its tag', async () => {
  const iv = Buffer.alloc(12, 'iv');
  const taggedCiphertext = Buffer.alloc(23, 'ciphertext');
  aesEncryptAsync.mockResolvedValue({
    iv: async (encoding) => iv.toString(encoding),
    combined: async (encoding) => Buffer.concat([iv, taggedCiphertext]).toString(encoding),
  });

  expect(await expoCryptography.encryptText('نص', new Uint8Array(32))).toEqual({
    iv: iv.toString('base64'),
    ciphertext: taggedCiphertext.toString('base64'),
  });
});

it('keeps the leading zeros of a hash', async () => {
  digest.mockResolvedValue(Uint8Array.of(0, 10, 255).buffer);

  expect(await expoCryptography.computeSha256(new Uint8Array())).toBe('000aff');
});
