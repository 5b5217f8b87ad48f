import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import path from 'node:path'

import sirv from 'sirv'

import { runExpo } from '@dev/node/expo'
import { DEV_DIRECTORY, OUTPUT_DIRECTORY } from '@dev/scripts/paths'

/** Exports the dev entry and serves it on a free port. */
export async function startPreviewServer(): Promise<{ url: string; stop(): void }> {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, 'preview')
  await runExpo(DEV_DIRECTORY, ['export', '--platform', 'web', '--output-dir', outputDirectory])
  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, '127.0.0.1')
  await once(server, 'listening')
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close(),
  }
}
