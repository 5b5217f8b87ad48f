import { v5 as uuidV5, v7 as uuidV7 } from 'uuid'

/** Generates UUIDv7 values that increase within one millisecond too. */
export function createIdGenerator(
  getTime: () => number,
  getRandomBytes: (byteCount: number) => Uint8Array,
): () => string {
  let sequence = 0
  return () => uuidV7({ msecs: getTime(), seq: sequence++, random: getRandomBytes(16) })
}

/** Two offline phones derive the same id, so their records merge instead of doubling. */
export function deriveId(parentId: string, name: string): string {
  return uuidV5(name, parentId)
}
