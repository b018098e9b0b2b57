import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { Crypto } from '../crypto';

export function createDeviceCrypto(): Crypto {
  return {
    createUuid: randomUUID,
    computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  };
}
