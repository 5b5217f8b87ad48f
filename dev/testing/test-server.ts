import { afterAll, beforeAll } from 'vitest'

import type { ApiTransport } from '@/api/api-client'

import { startApiServer, type ApiServer } from '../node/api-server'

/** Runs a server with its own database for one Vitest file. Use the result only inside tests. */
export function setUpTestServer(): ApiTransport {
  const transport = { baseUrl: '' }
  let server: ApiServer
  beforeAll(async () => {
    server = await startApiServer()
    transport.baseUrl = server.baseUrl
  })
  afterAll(() => server.stop())
  return transport
}
