import type { Option } from '@/components/ui/option'
import type { Store } from '@/db/schema'
import { usePermission } from '@/features/businesses/components/use-workspace'
import { useLocalQuery } from '@/hooks/use-local-query'

import { listBusinessStores } from '../stock-repository'

export function listActiveStoreOptions(stores: readonly Store[]): Option<string>[] {
  return stores
    .filter((store) => store.isActive)
    .map((store) => ({ value: store.id, label: store.name }))
}

export function useCanTransfer(): boolean {
  const { data: stores = [] } = useLocalQuery(['transferStores'], listBusinessStores)
  return usePermission('manage_stock') && listActiveStoreOptions(stores).length > 1
}
