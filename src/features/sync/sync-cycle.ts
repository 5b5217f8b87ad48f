import { partition, union } from 'es-toolkit'

import { definePreference } from '@/db/preference'
import { activeSelection } from '@/features/businesses/active-selection'
import { syncImages } from '@/features/images/image-sync'
import { sendNumberRequests } from '@/features/numbering/number-reservation'

import { refreshMemberships } from './membership-sync'
import { listQueuedBusinessIds } from './outbox-repository'
import { pullBusiness } from './pull'
import { pushOutbox } from './push'
import type { SyncContext, SyncObserver } from './sync-context'

/** The device time of the last complete cycle; null on a phone that has never synced. */
export const lastSyncTime = definePreference<number | null>('lastSyncTime', null)

/** Syncs every business, the active one first. A failure in one does not hold back the others. */
export async function runSyncCycle(
  context: SyncContext,
  observer: SyncObserver = {},
): Promise<void> {
  const memberBusinessIds = (await refreshMemberships(context)).map(({ businessId }) => businessId)
  observer.onServerReached?.()
  // A former member still pushes, to learn which changes were saved and list the rest as not saved.
  const businessIds = union(memberBusinessIds, await listQueuedBusinessIds(context.database))
  const selection = await activeSelection.read(context.database)

  const errors: unknown[] = []
  for (const businessId of partition(businessIds, (id) => id === selection?.businessId).flat()) {
    try {
      if (memberBusinessIds.includes(businessId)) await syncBusiness(context, businessId, observer)
      else await pushOutbox(context, businessId, observer)
    } catch (error) {
      errors.push(error)
    }
  }
  if (errors.length > 0) throw errors[0]

  const isFirstCycle = (await lastSyncTime.read(context.database)) === null
  await lastSyncTime.write(context.database, context.getTime())
  if (isFirstCycle) context.notifyChange('data')
  for (const businessId of memberBusinessIds) await syncImages(context, businessId)
}

async function syncBusiness(
  context: SyncContext,
  businessId: string,
  observer: SyncObserver,
): Promise<void> {
  await sendNumberRequests(context, businessId)
  await pushOutbox(context, businessId, observer)
  await pullBusiness(context, businessId, observer)
  // A pull can queue a block for a raised start, and records that a restored server has lost.
  await sendNumberRequests(context, businessId)
  await pushOutbox(context, businessId, observer)
}
