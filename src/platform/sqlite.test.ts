import { expect, jest, test } from '@jest/globals'
import { sql } from 'drizzle-orm'
import { asyncNoop } from 'es-toolkit'
import * as ExpoSqlite from 'expo-sqlite'

import { openDatabases } from '@/db/open-database'

import { openSqliteConnection, sqlite } from './sqlite'

jest.mock('expo-sqlite', () => jest.requireActual('@dev/testing/jest-expo-sqlite'))

async function openNotes(fileName: string) {
  return openDatabases(await sqlite.openConnections(fileName), ['CREATE TABLE notes (body TEXT)'])
}

test('a query returns its rows and column names', async () => {
  const connection = await openSqliteConnection('query.db')

  expect(await connection.execute('SELECT ? AS name, ? AS total', ['Rice', 62_000])).toEqual({
    columnNames: ['name', 'total'],
    rows: [['Rice', 62_000]],
  })
})

test('a connection waits for a lock', async () => {
  const connection = await openSqliteConnection('lock.db')

  expect((await connection.execute('PRAGMA busy_timeout', [])).rows).toEqual([[5000]])
})

test('the reader sees only committed rows during a transaction', async () => {
  const { database, reportDatabase } = await openNotes('reader.db')
  await database.run(sql`INSERT INTO notes VALUES ('committed')`)

  const rows = await database.runTransaction(async (transaction) => {
    await transaction.run(sql`INSERT INTO notes VALUES ('uncommitted')`)
    return reportDatabase.selectRows(sql`SELECT body FROM notes`)
  })

  expect(rows).toEqual([{ body: 'committed' }])
})

test('the reader’s temporary files go to the database directory', async () => {
  const { reportDatabase } = await openNotes('sort.db')

  expect(await reportDatabase.selectRows(sql`PRAGMA temp_store_directory`)).toEqual([
    { temp_store_directory: ExpoSqlite.defaultDatabaseDirectory },
  ])
})

test('a statement that fails is finalized', async () => {
  const statement = {
    executeForRawResultAsync: () => Promise.reject(new Error('database or disk is full')),
    finalizeAsync: jest.fn(),
  }
  jest
    .spyOn(ExpoSqlite, 'openDatabaseAsync')
    .mockResolvedValueOnce({ execAsync: asyncNoop, prepareAsync: async () => statement } as never)
  const connection = await openSqliteConnection('full.db')

  await expect(connection.execute('COMMIT', [])).rejects.toThrow('database or disk is full')

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1)
})
