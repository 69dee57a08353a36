import { createCipheriv, createDecipheriv, createHash, pbkdf2Sync, randomBytes } from 'node:crypto';
import { type Cryptography, KEY_SIZE_BYTES } from '@/services/media/cryptography';

const IV_SIZE_BYTES = 12;
const TAG_SIZE_BYTES = 16;

export const nodeCryptography: Cryptography = {
  createRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  deriveKey: async (passphrase, salt, iterations) =>
    pbkdf2Sync(passphrase, salt, iterations, KEY_SIZE_BYTES, 'sha256'),
  async encryptText(text, key) {
    const iv = randomBytes(IV_SIZE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', key, iv);
    const ciphertext = Buffer.concat([cipher.update(text), cipher.final(), cipher.getAuthTag()]);
    return { iv: iv.toString('base64'), ciphertext: ciphertext.toString('base64') };
  },
  async decryptText({ iv, ciphertext }, key) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const decipher = createDecipheriv('aes-256-gcm', key, Buffer.from(iv, 'base64'));
    decipher.setAuthTag(bytes.subarray(-TAG_SIZE_BYTES));
    return Buffer.concat([decipher.update(bytes.subarray(0, -TAG_SIZE_BYTES)), decipher.final()]).toString();
  },
};
