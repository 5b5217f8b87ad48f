import { once } from 'node:events'
import { createServer, type IncomingMessage, type RequestListener } from 'node:http'
import type { AddressInfo } from 'node:net'

import { expect, onTestFinished, test, vi } from 'vitest'

import { createApiClient, REQUEST_TIMEOUT_MS } from './api-client'

async function startClient(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1')
  await once(server, 'listening')
  onTestFinished(() => server.close().closeAllConnections())
  const credentials = { getToken: vi.fn(() => 'token'), onUnauthorized: vi.fn() }
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  const api = createApiClient({ baseUrl }, credentials)
  const receivedRequest = once(server, 'request').then(([request]) => request as IncomingMessage)
  return {
    ...credentials,
    api,
    receivedRequest,
    sendRequest: () => api.request('post', '/auth/refresh', {}),
  }
}

function createListener(status: number, body: string): RequestListener {
  return (_request, response) => response.writeHead(status).end(body)
}

const UNAUTHORIZED_BODY = '{"code":"unauthorized","message":"The token has expired"}'

test('a request carries the session token', async () => {
  const { sendRequest, receivedRequest } = await startClient(createListener(200, '{}'))

  await sendRequest()

  expect((await receivedRequest).headers.authorization).toBe('Bearer token')
})

test('a path parameter is encoded', async () => {
  const { api, receivedRequest } = await startClient(createListener(200, '[]'))

  await api.request('get', '/businesses/{business_id}/staff', { path: { business_id: 'a/b?' } })

  expect((await receivedRequest).url).toBe('/businesses/a%2Fb%3F/staff')
})

test('an error has the server’s code and status, but not its message', async () => {
  const { sendRequest } = await startClient(
    createListener(409, '{"code":"conflict","message":"Sharma Traders"}'),
  )

  await expect(sendRequest()).rejects.toMatchObject({
    code: 'conflict',
    status: 409,
    message: expect.not.stringContaining('Sharma'),
  })
})

test.each([200, 403, 502])(
  'an HTML reply with status %i is an invalid response',
  async (status) => {
    const { sendRequest } = await startClient(createListener(status, '<html></html>'))

    await expect(sendRequest()).rejects.toMatchObject({ code: 'invalid_response', status })
  },
)

test('a dropped connection is unreachable', async () => {
  const { sendRequest } = await startClient((request) => request.socket.destroy())

  await expect(sendRequest()).rejects.toMatchObject({ code: 'unreachable', status: null })
})

test('a request without a reply times out', async () => {
  const { sendRequest, receivedRequest } = await startClient(() => {})
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
  onTestFinished(() => void vi.useRealTimers())

  const response = sendRequest()
  await receivedRequest
  vi.advanceTimersByTime(REQUEST_TIMEOUT_MS)

  await expect(response).rejects.toMatchObject({ code: 'timeout' })
})

test('the API’s 401 ends the session', async () => {
  const { sendRequest, onUnauthorized } = await startClient(createListener(401, UNAUTHORIZED_BODY))

  await expect(sendRequest()).rejects.toMatchObject({ status: 401 })

  expect(onUnauthorized).toHaveBeenCalledOnce()
})

test('a captive portal’s 401 does not end the session', async () => {
  const { sendRequest, onUnauthorized } = await startClient(createListener(401, '<html></html>'))

  await expect(sendRequest()).rejects.toMatchObject({ status: 401 })

  expect(onUnauthorized).not.toHaveBeenCalled()
})

test('a 401 for a token that has since been replaced does not end the session', async () => {
  const { sendRequest, getToken, onUnauthorized } = await startClient(
    createListener(401, UNAUTHORIZED_BODY),
  )
  getToken.mockReturnValueOnce('replaced-token')

  await expect(sendRequest()).rejects.toMatchObject({ status: 401 })

  expect(onUnauthorized).not.toHaveBeenCalled()
})
