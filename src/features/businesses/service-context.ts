import type { Database, Executor } from '@/db/database'
import type { Membership } from '@/db/schema'
import { getBusinessDate, type BusinessDate } from '@/lib/dates'

/** `outbox`: a change was queued and a sync is due. `data`: only the screens need refreshing. */
export type ChangeKind = 'outbox' | 'data'

/** One signed-in user on one phone. */
export interface DeviceContext {
  database: Database
  reportDatabase: Executor
  userId: string
  getTime(): number
  generateId(): string
  notifyChange(kind: ChangeKind): void
}

/** The first parameter of every service and screen query: a device working in one store. */
export interface ServiceContext extends DeviceContext {
  businessId: string
  storeId: string
  membership: Membership
}

export function getToday(context: Pick<DeviceContext, 'getTime'>): BusinessDate {
  return getBusinessDate(context.getTime())
}
