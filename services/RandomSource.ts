import { getRandomValues, randomUUID } from 'expo-crypto';

export interface RandomSource {
  createId(): string;
  createBytes(byteCount: number): Uint8Array;
}

export const secureRandomSource: RandomSource = {
  createId: randomUUID,
  createBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
