import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { createServer, type AddressInfo } from 'node:net'

import { delay } from 'es-toolkit'

import type { ApiTransport } from '@/api/api-client'

import { PYTHON_PATH, SERVER_DIRECTORY } from '../scripts/paths'

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock'
const HEALTH_POLL_INTERVAL_MS = 100

interface ApiServerOptions {
  port?: number
  previewOrigin?: string
  /** Uses `DATABASE_URL` and prints sent mail, instead of a temporary database. */
  isPersistent?: boolean
  /** A database to use instead of a temporary one. It is created if missing, and not dropped. */
  databaseUrl?: string
}

export interface ApiServer extends ApiTransport {
  stop(): Promise<void>
}

/** Returns `port` if it is free, or any free port for 0. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1')
  await once(server, 'listening')
  const address = server.address() as AddressInfo
  await once(server.close(), 'close')
  return address.port
}

/** Starts the server's dev entry, and resolves when `/health` answers. */
export async function startApiServer({
  port,
  previewOrigin,
  isPersistent = false,
  databaseUrl,
}: ApiServerOptions = {}): Promise<ApiServer> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error(`The server's packages are not installed. Run:\n  ${INSTALL_COMMAND}`)
  }
  const freePort = await findFreePort(port)
  const baseUrl = `http://127.0.0.1:${freePort}`
  const options = ['--port', String(freePort)]
  if (previewOrigin) options.push('--preview-origin', previewOrigin)
  if (!isPersistent && !databaseUrl) options.push('--temporary-database')
  const child = spawn(PYTHON_PATH, ['-m', 'dev', ...options], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl ?? process.env.DATABASE_URL },
    stdio: ['ignore', isPersistent ? 'inherit' : 'ignore', 'inherit'],
  })
  const exited = once(child, 'exit')
  const killChild = (): boolean => child.kill()
  process.once('exit', killChild)

  while (!(await isHealthy(baseUrl))) {
    if (child.exitCode !== null)
      throw new Error(`The API server exited with code ${child.exitCode}`)
    await delay(HEALTH_POLL_INTERVAL_MS)
  }
  return {
    baseUrl,
    async stop() {
      process.off('exit', killChild)
      killChild()
      await exited
    },
  }
}

function isHealthy(baseUrl: string): Promise<boolean> {
  return fetch(`${baseUrl}/health`).then(
    (response) => response.ok,
    () => false,
  )
}
