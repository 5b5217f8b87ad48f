import { and, eq, isNull, ne } from 'drizzle-orm'

import type { Schemas } from '@/api/types'
import type { Executor } from '@/db/database'
import { stores, type Store } from '@/db/schema'
import { commitChange } from '@/features/sync/change-service'
import type { OnlineContext } from '@/features/sync/sync-context'
import { RuleError } from '@/lib/rule-error'

import { requirePermission } from './permissions'
import type { ServiceContext } from './service-context'
import type { WorkspaceContext } from './workspace'

/** Retrying with the same `store.id` creates no second store. */
export async function createStore(
  context: OnlineContext,
  businessId: string,
  store: Schemas['CreateStoreRequest'],
): Promise<void> {
  await context.api.request('post', '/businesses/{business_id}/stores', {
    path: { business_id: businessId },
    body: store,
  })
  await context.syncNow()
  // The server ignores a retry, whose fields the user may have corrected.
  const { id, ...fields } = store
  await commitChange({ ...context, businessId }, (change) =>
    change.updateRecord('store', id, fields),
  )
}

export async function updateStore(
  context: ServiceContext,
  storeId: string,
  fields: Partial<Pick<Store, 'name' | 'address' | 'isActive'>>,
): Promise<void> {
  requirePermission(context.membership, 'manage_business')
  await commitChange(context, async (change) => {
    if (fields.isActive === false) {
      await requireOtherActiveStore(change.transaction, context.businessId, storeId)
    }
    change.updateRecord('store', storeId, fields)
  })
}

/** Syncs first, because the server refuses unless it knows of another active store. */
export async function deleteStore(context: WorkspaceContext, storeId: string): Promise<void> {
  await context.syncNow()
  await context.api.request('delete', '/businesses/{business_id}/stores/{store_id}', {
    path: { business_id: context.businessId, store_id: storeId },
  })
  await context.syncNow()
}

async function requireOtherActiveStore(
  executor: Executor,
  businessId: string,
  storeId: string,
): Promise<void> {
  const [otherStore] = await executor
    .select({ id: stores.id })
    .from(stores)
    .where(
      and(
        eq(stores.businessId, businessId),
        ne(stores.id, storeId),
        eq(stores.isActive, true),
        isNull(stores.deletedAt),
      ),
    )
  if (!otherStore) throw new RuleError('businesses.errors.lastStore')
}
