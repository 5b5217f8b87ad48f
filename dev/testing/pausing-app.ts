/** A child process for crash tests. It runs one task, pauses in it, and waits to be killed. */
import { noop } from 'es-toolkit'

import { openDatabases } from '@/db/open-database'
import type { ServiceContext } from '@/features/businesses/service-context'
import type { DocumentDraft } from '@/features/documents/document-draft'
import { createDocument, type Settlement } from '@/features/documents/document-service'
import { createIdGenerator } from '@/lib/ids'

import { nodeCryptography } from '../node/dependencies'
import { openNodeConnection } from '../node/sqlite'

export interface PausingTask {
  filePath: string
  migrationScripts: string[]
  store: Pick<ServiceContext, 'userId' | 'businessId' | 'storeId' | 'membership'>
  draft: DocumentDraft
  settlement: Settlement
  /** Pauses before the first statement that starts with this text, or after the save for null. */
  pauseSql: string | null
}

function pauseForever(): Promise<never> {
  process.send?.('paused')
  return new Promise(noop)
}

async function migrateAndSave(task: PausingTask): Promise<void> {
  const connection = openNodeConnection(task.filePath)
  const primary = {
    ...connection,
    execute(sql: string, parameters: unknown[]) {
      if (task.pauseSql !== null && sql.trimStart().startsWith(task.pauseSql)) return pauseForever()
      // With a small cache, SQLite writes uncommitted pages to the log before the pause.
      const isCacheSetting = sql.startsWith('PRAGMA cache_size')
      return connection.execute(isCacheSetting ? 'PRAGMA cache_size = 1' : sql, parameters)
    },
  }
  const context: ServiceContext = {
    ...task.store,
    ...(await openDatabases({ primary }, task.migrationScripts)),
    getTime: Date.now,
    generateId: createIdGenerator(Date.now, nodeCryptography.getRandomBytes),
    notifyChange: noop,
  }
  await createDocument(context, task.draft, task.settlement)
  await pauseForever()
}

process.on('message', migrateAndSave)
