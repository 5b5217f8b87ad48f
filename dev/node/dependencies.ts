import { createHash, randomBytes } from 'node:crypto'

import type { ApiTransport } from '@/api/api-client'
import type { SessionDependencies } from '@/features/auth/user-session'
import type { Cryptography } from '@/platform/cryptography'
import type { SecureStore } from '@/platform/secure-store'

import { createNodeSqlite, readMigrationScripts } from './sqlite'

export const nodeCryptography: Cryptography = {
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  calculateSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
}

export function createMemorySecureStore(): SecureStore {
  const items = new Map<string, string>()
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  }
}

/** What one phone provides, for running the app's services and sync engine in Node. */
export function createNodeDependencies(
  apiTransport: ApiTransport,
  overrides: Partial<SessionDependencies> = {},
): SessionDependencies {
  return {
    apiTransport,
    crashReporter: { reportError: (error) => console.error(error) },
    cryptography: nodeCryptography,
    secureStore: createMemorySecureStore(),
    sqlite: createNodeSqlite(),
    migrationScripts: readMigrationScripts(),
    getTime: Date.now,
    ...overrides,
  }
}
