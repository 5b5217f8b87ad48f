import { eq } from 'drizzle-orm'

import type { Executor } from './database'
import { preferences } from './schema'
import { replaceRows } from './sql-helpers'

/** A JSON value that belongs to one user on one phone and is never synced. */
export interface Preference<Value> {
  read(executor: Executor): Promise<Value>
  write(executor: Executor, value: Value): Promise<void>
}

export function definePreference<Value>(key: string, defaultValue: Value): Preference<Value> {
  return {
    async read(executor) {
      const [row] = await executor.select().from(preferences).where(eq(preferences.key, key))
      return row ? (row.value as Value) : defaultValue
    },
    write: (executor, value) => replaceRows(executor, preferences, [{ key, value }]),
  }
}
