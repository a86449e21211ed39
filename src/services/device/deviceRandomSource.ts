import { getRandomValues, randomUUID } from "expo-crypto";

import type { RandomSource } from "../RandomSource";

export const deviceRandomSource: RandomSource = {
  createUuid: randomUUID,
  createBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
