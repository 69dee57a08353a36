import { pbkdf2 } from 'react-native-quick-crypto';
import { KEY_SIZE_BYTES } from '../../media/cryptography';

/** Runs in OpenSSL, off the JavaScript thread. */
export function deriveKey(passphrase: string, salt: Uint8Array, iterations: number): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    pbkdf2(new TextEncoder().encode(passphrase), salt, iterations, KEY_SIZE_BYTES, 'sha256', (error, key) =>
      key ? resolve(new Uint8Array(key)) : reject(error),
    );
  });
}
