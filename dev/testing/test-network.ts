/** A device's connection to the API, with a place to observe or break each request. */
import {
  AxiosError,
  getAdapter,
  type AxiosAdapter,
  type AxiosPromise,
  type InternalAxiosRequestConfig,
} from 'axios'

import type { ApiTransport } from '@/api/api-client'

/** `send` delivers a request to the server. Request and response bodies are JSON text. */
export type Interceptor = (request: InternalAxiosRequestConfig, send: AxiosAdapter) => AxiosPromise

export interface TestNetwork extends ApiTransport {
  /** Replaces the previous interceptor. It sees the requests whose path starts with `pathPrefix`. */
  setInterceptor(pathPrefix: string, interceptor: Interceptor): void
  clearInterceptor(): void
}

export function createTestNetwork(transport: ApiTransport): TestNetwork {
  const send = transport.adapter ?? getAdapter('fetch')
  let active: { pathPrefix: string; interceptor: Interceptor } | null = null
  return {
    baseUrl: transport.baseUrl,
    adapter: (request) =>
      active && request.url?.startsWith(active.pathPrefix)
        ? active.interceptor(request, send)
        : send(request),
    setInterceptor: (pathPrefix, interceptor) => void (active = { pathPrefix, interceptor }),
    clearInterceptor: () => void (active = null),
  }
}

export const dropRequest: Interceptor = async () => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK)
}

export const dropResponse: Interceptor = async (request, send) => {
  await send(request)
  throw new AxiosError('Timeout exceeded', AxiosError.ETIMEDOUT)
}

/** Answers in the server's place. An object `body` is sent as JSON. */
export function respondWith(status: number, body: object | string): Interceptor {
  const data = typeof body === 'string' ? body : JSON.stringify(body)
  return async (config) => ({ status, statusText: '', headers: {}, data, config })
}

/** Runs `action` after the server has answered, and before the device receives that answer. */
export function runBeforeResponse(action: () => Promise<unknown>): Interceptor {
  return async (request, send) => {
    const response = await send(request)
    await action()
    return response
  }
}
