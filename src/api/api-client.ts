import { create as createAxios, isAxiosError, type AxiosAdapter } from 'axios'
import { z } from 'zod'

import { ApiError } from './api-error'
import type { paths } from './generated/schema'

export const REQUEST_TIMEOUT_MS = 15_000

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete'
type PathWithMethod<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends object ? Path : never
}[keyof paths]
type JsonContent<Body> = { content: { 'application/json': Body } }

type RequestOptions<Operation> = (Operation extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : unknown) &
  (Operation extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'>
    : unknown)

type ResponseBody<Operation> = Operation extends { responses: { 200: JsonContent<infer Body> } }
  ? Body
  : void

interface UntypedRequestOptions {
  body?: unknown
  path?: Record<string, string>
  query?: unknown
}

export interface ApiClient {
  /** Rejects only with `ApiError`. */
  request<M extends Method, Path extends PathWithMethod<M>>(
    method: M,
    path: Path,
    options: RequestOptions<paths[Path][M]>,
  ): Promise<ResponseBody<paths[Path][M]>>
}

export interface ApiTransport {
  baseUrl: string
  adapter?: AxiosAdapter
}

export interface ApiCredentials {
  getToken(): string
  onUnauthorized?(): void
}

const errorBodySchema = z.object({ code: z.string(), message: z.string() })

export function createApiClient(transport: ApiTransport, credentials?: ApiCredentials): ApiClient {
  const http = createAxios({
    baseURL: transport.baseUrl,
    adapter: transport.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  })

  async function request(method: Method, path: string, options: UntypedRequestOptions) {
    const token = credentials?.getToken()
    const { status, data } = await http
      .request<unknown>({
        method,
        url: expandPath(path, options.path ?? {}),
        params: options.query,
        data: options.body,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      })
      .catch((error: unknown) => {
        const isTimeout = isAxiosError(error) && error.code === 'ETIMEDOUT'
        throw new ApiError(isTimeout ? 'timeout' : 'unreachable')
      })

    if (status === 204) return undefined
    if (status === 200 && typeof data === 'object' && data !== null) return data
    // A proxy or captive portal can answer with any status, so only the API's own body is trusted.
    const code = errorBodySchema.safeParse(data).data?.code ?? 'invalid_response'
    // A request that was in flight during a token refresh says nothing about the new token.
    if (code === 'unauthorized' && token === credentials?.getToken()) {
      credentials?.onUnauthorized?.()
    }
    throw new ApiError(code, status)
  }

  return { request: request as ApiClient['request'] }
}

function expandPath(template: string, parameters: Record<string, string>): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(parameters[name] ?? ''),
  )
}
