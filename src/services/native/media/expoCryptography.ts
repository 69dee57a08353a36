import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';
import type { Cryptography } from '../../media/cryptography';

/** expo-crypto has no PBKDF2. */
export const expoCryptography: Omit<Cryptography, 'deriveKey'> = {
  // `getRandomBytes` can fall back to `Math.random` in a development build.
  createRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async computeSha256(bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  async encryptText(text, key) {
    const sealedData = await aesEncryptAsync(
      new TextEncoder().encode(text),
      await AESEncryptionKey.import(key),
    );

    // The native `ciphertext()` ignores its `encoding` option, but `combined()` does encode natively.
    // Its result starts with the IV, whose 12 bytes are exactly 16 base64 characters.
    const iv = await sealedData.iv('base64');
    return { iv, ciphertext: (await sealedData.combined('base64')).slice(iv.length) };
  },
  async decryptText({ iv, ciphertext }, key) {
    const sealedData = AESSealedData.fromParts(iv, ciphertext);
    return new TextDecoder().decode(await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key)));
  },
};
