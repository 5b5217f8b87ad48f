import { execFile } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import path from 'node:path'
import { promisify } from 'node:util'

import { createTemporaryDirectory } from './temporary-directory'
import { startApiServer, type ApiServer } from '../node/api-server'
import { dropDatabase, getDatabaseUrl } from '../node/postgres'

const runCommand = promisify(execFile)

export interface RestorableServer extends ApiServer {
  /** Returns the function that restores this backup. */
  createBackup(): Promise<() => Promise<unknown>>
}

/** A server on its own database, which PostgreSQL's client programs back up and restore. */
export async function startRestorableServer(): Promise<RestorableServer> {
  const databaseName = `tarazu_test_${randomBytes(16).toString('hex')}`
  const databaseUrl = getDatabaseUrl(databaseName)
  const server = await startApiServer({ databaseUrl })
  return {
    ...server,
    async createBackup() {
      const dumpPath = path.join(createTemporaryDirectory(), 'backup.dump')
      await runCommand('pg_dump', ['--format=custom', '--file', dumpPath, databaseUrl])
      return () =>
        runCommand('pg_restore', [
          '--clean',
          '--single-transaction',
          '--dbname',
          databaseUrl,
          dumpPath,
        ])
    },
    async stop() {
      await server.stop()
      await dropDatabase(databaseName)
    },
  }
}
