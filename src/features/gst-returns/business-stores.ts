import { eq } from 'drizzle-orm'

import { stores, type Store } from '@/db/schema'
import { hasStoreAccess } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'

/** Includes deleted stores, whose bills a return must still report. */
export function listStoresIncludingDeleted({
  database,
  businessId,
}: ServiceContext): Promise<Store[]> {
  return database
    .select()
    .from(stores)
    .where(eq(stores.businessId, businessId))
    .orderBy(stores.createdAt)
}

/** True when `storeIds` is "All stores" and this member's phone holds the bills of every store. */
export async function coversWholeBusiness(
  context: ServiceContext,
  storeIds: readonly string[],
): Promise<boolean> {
  return (await listStoresIncludingDeleted(context)).every(
    ({ id }) => hasStoreAccess(context.membership, id) && storeIds.includes(id),
  )
}
