import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

/** The URL of `databaseName` on the PostgreSQL server of `DATABASE_URL`, or else the local one. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://')
  url.pathname = `/${databaseName}`
  return url.href
}

export async function dropDatabase(databaseName: string): Promise<void> {
  const options = ['--force', '--if-exists', '--maintenance-db', getDatabaseUrl('postgres')]
  await promisify(execFile)('dropdb', [...options, databaseName])
}
