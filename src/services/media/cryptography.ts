/** Both values are base64. The 16-byte GCM tag is at the end of `ciphertext`. */
export type EncryptedText = { iv: string; ciphertext: string };

export const KEY_SIZE_BYTES = 32;

export type Cryptography = {
  createRandomBytes(byteCount: number): Uint8Array<ArrayBuffer>;
  /** Returns lowercase hexadecimal. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  /** PBKDF2-HMAC-SHA256 over the UTF-8 bytes of `passphrase`. */
  deriveKey(passphrase: string, salt: Uint8Array<ArrayBuffer>, iterations: number): Promise<Uint8Array>;
  /** AES-256-GCM with a random 12-byte IV. */
  encryptText(text: string, key: Uint8Array): Promise<EncryptedText>;
  /** Rejects when `key` is wrong or the ciphertext was altered. */
  decryptText(encryptedText: EncryptedText, key: Uint8Array): Promise<string>;
};
