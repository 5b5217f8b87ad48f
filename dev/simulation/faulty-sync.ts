import { ApiError } from '@/api/api-error'

import { expectQueuedChangesVisible } from './invariants'
import { changeMembership, makeEdit, type Step } from './steps'
import {
  dropRequest,
  dropResponse,
  respondWith,
  runBeforeResponse,
  type Interceptor,
} from '../testing/test-network'

const FAULT_PROBABILITY = 0.35
const SMALL_PAGE_LIMIT = 15

const sendTwice: Interceptor = async (request, send) => {
  const [response] = await Promise.all([send(request), send(request)])
  return response
}

/** Splits a push with status 413, and a pull with small pages. */
const limitSize: Interceptor = (request, send) => {
  if (request.url === '/sync/pull')
    return send({ ...request, params: { ...request.params, limit: SMALL_PAGE_LIMIT } })
  const isBatch = request.url === '/sync/push' && JSON.parse(request.data).changes.length > 1
  return isBatch ? respondWith(413, 'Content Too Large')(request, send) : send(request)
}

const NETWORK_FAULTS: readonly Interceptor[] = [
  dropRequest,
  dropResponse,
  dropResponse,
  dropResponse,
  respondWith(503, 'Service Unavailable'),
  respondWith(200, '<html>Sign in to this Wi-Fi network</html>'),
  sendTwice,
  limitSize,
  limitSize,
  limitSize,
]

/** Runs one cycle in which any request can fail, or overlap with an edit or a role change. */
export const syncWithFaults: Step = async (state, device) => {
  const { random } = state
  // The API client reports anything thrown in a request as `unreachable`, which would hide a defect.
  const defects: unknown[] = []
  const overlaps = [makeEdit, makeEdit, makeEdit, makeEdit, makeEdit, changeMembership].map(
    (step) => runBeforeResponse(() => step(state, device).catch((error) => defects.push(error))),
  )
  device.network.setInterceptor('/', (request, send) => {
    const isStaffRequest = request.url?.includes('/staff')
    if (isStaffRequest || !random.drawBoolean(FAULT_PROBABILITY)) return send(request)
    return random.pickOne([...NETWORK_FAULTS, ...overlaps])(request, send)
  })
  await device.context.syncNow().catch((error) => {
    if (!(error instanceof ApiError) || error.status === 500) defects.push(error)
  })
  device.network.clearInterceptor()
  if (defects.length > 0) throw defects[0]
  await expectQueuedChangesVisible(state, device)
}
