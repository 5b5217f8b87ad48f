import { definePreference } from '@/db/preference'

import type { DeviceContext } from './service-context'

export interface ActiveSelection {
  businessId: string
  /** New records are created here, also while `showsAllStores` is on. */
  storeId: string
  /** Lists and totals cover every store of the membership. */
  showsAllStores: boolean
}

export const activeSelection = definePreference<ActiveSelection | null>('activeSelection', null)

export async function selectWorkspace(
  context: DeviceContext,
  selection: ActiveSelection,
): Promise<void> {
  await activeSelection.write(context.database, selection)
  context.notifyChange('data')
}
