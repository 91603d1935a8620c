import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export interface Crypto {
  randomId(): string;
  /** In hexadecimal. */
  sha256(text: string): Promise<string>;
}

export const crypto: Crypto = {
  randomId: randomUUID,
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
