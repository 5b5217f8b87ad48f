import type { Schemas } from '@/api/types'
import type { OnlineContext } from '@/features/sync/sync-context'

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
}
