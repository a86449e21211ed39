/** Cryptographically secure random values. */
export interface RandomSource {
  createUuid(): string;
  createBytes(byteCount: number): Uint8Array;
}
