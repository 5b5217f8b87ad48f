import { eq } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import {
  businesses,
  memberships,
  stores,
  syncCursors,
  type Business,
  type Membership,
  type Store,
} from '@/db/schema'
import type { OnlineContext } from '@/features/sync/sync-context'
import { lastSyncTime } from '@/features/sync/sync-cycle'

import { activeSelection, type ActiveSelection } from './active-selection'
import { hasStoreAccess } from './permissions'
import type { ServiceContext } from './service-context'

export interface AccessibleBusiness {
  business: Business
  membership: Membership
  /** The membership's stores, oldest first, including inactive but not deleted ones. */
  stores: Store[]
  /** What "All stores" covers. It includes deleted stores, whose sales, tax and dues still count. */
  reportingStores: Store[]
}

export interface Workspace extends AccessibleBusiness {
  store: Store
  showsAllStores: boolean
  /** The stores that lists and totals cover. */
  storeIds: string[]
}

export interface WorkspaceState {
  /** `downloading`: the first sync is incomplete. `empty`: the user has no business with a store. */
  status: 'downloading' | 'empty' | 'ready'
  businesses: AccessibleBusiness[]
  workspace: Workspace | null
}

export type WorkspaceContext = ServiceContext & OnlineContext

export function createWorkspaceContext(
  context: OnlineContext,
  { business, store, membership }: Workspace,
): WorkspaceContext {
  return { ...context, businessId: business.id, storeId: store.id, membership }
}

export async function loadWorkspaceState(executor: Executor): Promise<WorkspaceState> {
  const rows = await executor
    .select({
      membership: memberships,
      business: businesses,
      isComplete: syncCursors.isInitialPullComplete,
    })
    .from(memberships)
    .leftJoin(businesses, eq(businesses.id, memberships.businessId))
    .leftJoin(syncCursors, eq(syncCursors.businessId, memberships.businessId))
    .orderBy(businesses.createdAt)
  const allStores = await executor.select().from(stores).orderBy(stores.createdAt)
  const selection = await activeSelection.read(executor)

  const accessible = rows.flatMap(({ membership, business, isComplete }): AccessibleBusiness[] => {
    if (!business || !isComplete) return []
    const reportingStores = allStores.filter(
      (store) => store.businessId === business.id && hasStoreAccess(membership, store.id),
    )
    const liveStores = reportingStores.filter((store) => store.deletedAt === null)
    return [{ business, membership, stores: liveStores, reportingStores }]
  })

  const incompleteIds = rows
    .filter((row) => !row.isComplete)
    .map((row) => row.membership.businessId)
  // Falling back to another business during a reset could put a sale in the wrong books.
  const isSelectionIncomplete = selection !== null && incompleteIds.includes(selection.businessId)
  const workspace = isSelectionIncomplete ? null : resolveWorkspace(accessible, selection)
  if (workspace) return { status: 'ready', businesses: accessible, workspace }

  const isDownloading = incompleteIds.length > 0 || (await lastSyncTime.read(executor)) === null
  return { status: isDownloading ? 'downloading' : 'empty', businesses: accessible, workspace }
}

/** Returns the selected store, or else the first active one that the user can open. */
function resolveWorkspace(
  accessible: readonly AccessibleBusiness[],
  selection: ActiveSelection | null,
): Workspace | null {
  const candidates = accessible.flatMap((entry) =>
    entry.stores.filter((store) => store.isActive).map((store) => ({ ...entry, store })),
  )
  const active =
    candidates.find(({ store }) => store.id === selection?.storeId) ??
    candidates.find(({ business }) => business.id === selection?.businessId) ??
    candidates[0]
  if (!active) return null

  const showsAllStores = selection?.showsAllStores === true && active.reportingStores.length > 1
  const coveredStores = showsAllStores ? active.reportingStores : [active.store]
  return { ...active, showsAllStores, storeIds: coveredStores.map((store) => store.id) }
}
