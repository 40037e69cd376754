import { getRandomValues, randomUUID } from 'expo-crypto';
import type { RandomSource } from '../../types/device';

export const randomSource: RandomSource = {
  createUuid: randomUUID,
  createBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
