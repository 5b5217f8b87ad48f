import { router } from 'expo-router'

import type { LedgerType } from '@/db/schema'
import type { PeriodPreset } from '@/lib/date-ranges'

export function openBills(ledgerType: LedgerType, period: PeriodPreset): void {
  router.navigate({ pathname: '/bills', params: { ledgerType, period } })
}
