import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes, randomBytes } from '@noble/ciphers/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';

const CIPHER_VERSION = 1;
const KEY_LENGTH = 32;
const NONCE_LENGTH = 24;

/** Returns a new random key as base64. */
export const generateKey = () => fromByteArray(randomBytes(KEY_LENGTH));

/**
 * Creates an XChaCha20-Poly1305 cipher. A ciphertext is the base64 of a version byte, a random
 * nonce and the sealed bytes. `name` is authenticated, so a ciphertext cannot move to another row.
 * @param {string} base64Key
 * @returns {{ encrypt: (name: string, bytes: Uint8Array) => string,
 *   decrypt: (name: string, ciphertext: string) => Uint8Array | null }} `decrypt` returns null for
 *   a corrupt ciphertext.
 */
export const createCipher = (base64Key) => {
  const key = toByteArray(base64Key);
  const encoder = new TextEncoder();

  const encrypt = (name, bytes) => {
    const nonce = randomBytes(NONCE_LENGTH);
    const sealedBytes = xchacha20poly1305(key, nonce, encoder.encode(name)).encrypt(bytes);
    return fromByteArray(concatBytes(Uint8Array.of(CIPHER_VERSION), nonce, sealedBytes));
  };

  const decrypt = (name, ciphertext) => {
    try {
      const bytes = toByteArray(ciphertext);
      if (bytes[0] !== CIPHER_VERSION) return null;
      const nonce = bytes.subarray(1, 1 + NONCE_LENGTH);
      const sealedBytes = bytes.subarray(1 + NONCE_LENGTH);
      return xchacha20poly1305(key, nonce, encoder.encode(name)).decrypt(sealedBytes);
    } catch {
      return null;
    }
  };

  return { encrypt, decrypt };
};
