/**
 * A stand-in for the API server, for screen tests. Each business has only its owner, and records
 * are not validated: test staff, images and rejections of invalid data against the real server.
 */
import type { InternalAxiosRequestConfig } from 'axios'
import { sortBy } from 'es-toolkit'

import type { ApiTransport } from '@/api/api-client'

import { HttpError } from './http-error'
import { MemoryAccounts } from './memory-accounts'
import { MemoryBusiness } from './memory-business'

export function createMemoryBackend(): ApiTransport {
  const accounts = new MemoryAccounts()
  const businesses = new Map<string, MemoryBusiness>()

  function requireBusiness(userId: string, businessId: string): MemoryBusiness {
    const business = businesses.get(businessId)
    if (business?.owner.id !== userId) throw new HttpError(403, 'forbidden')
    return business
  }

  /** Returns the response body, or undefined for status 204. */
  function routeRequest({
    method,
    url = '',
    data,
    params,
    headers,
  }: InternalAxiosRequestConfig): unknown {
    const route = `${method} ${url}`
    const body = data && JSON.parse(data)
    if (route === 'get /dev/mail') return accounts.listMail(params.recipient)
    if (route === 'post /auth/email/request') return accounts.sendCode(body.email)
    if (route === 'post /auth/email/verify') return accounts.verifyCode(body)

    const token = String(headers.Authorization).replace('Bearer ', '')
    const user = accounts.requireUser(token)
    const pathBusinessId = url.split('/')[2] ?? ''
    switch (route) {
      case 'post /auth/refresh':
        return accounts.createSession(user)
      case 'post /auth/signout':
        return accounts.deleteSession(token)
      case 'get /invitations':
        return []
      case 'post /businesses':
        if (!businesses.has(body.id)) businesses.set(body.id, new MemoryBusiness(user, body))
        return undefined
      case `post /businesses/${pathBusinessId}/stores`:
        return requireBusiness(user.id, pathBusinessId).createStore(body)
      case 'post /sync/memberships': {
        const memberships = sortBy([...businesses.values()], ['id'])
          .filter((business) => business.owner.id === user.id)
          .map((business) => business.registerDevice(body.deviceId))
        return { memberships, serverTime: Date.now() }
      }
      case 'post /sync/push':
        return requireBusiness(user.id, body.businessId).records.pushChanges(user.id, body.changes)
      case 'get /sync/pull':
        return requireBusiness(user.id, params.businessId).records.pullPage(
          params.since,
          params.limit,
        )
      case 'post /numbers/reserve':
        return requireBusiness(user.id, body.businessId).reserveNumbers(body)
      default:
        throw new HttpError(404, 'not_found')
    }
  }

  function answerRequest(config: InternalAxiosRequestConfig): { status: number; data: string } {
    try {
      const body = routeRequest(config)
      return body === undefined
        ? { status: 204, data: '' }
        : { status: 200, data: JSON.stringify(body) }
    } catch (error) {
      if (!(error instanceof HttpError)) throw error
      const { status, code, message } = error
      return { status, data: JSON.stringify({ code, message }) }
    }
  }

  return {
    baseUrl: '',
    adapter: async (config) => ({ ...answerRequest(config), statusText: '', headers: {}, config }),
  }
}
