import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'

import { getBalanceSide } from '../party-form'
import type { PartySummary } from '../party-repository'
import { canSeeSuppliers } from '../party-visibility'

/** A cashier sees no payables: for them, a negative balance can only be a customer's advance. */
export function useBalanceLabel({ party, balancePaise }: PartySummary): string {
  const t = useTranslate()
  const { membership } = useWorkspace()
  const side = getBalanceSide(balancePaise, party.type)
  return t(side === 'toPay' && !canSeeSuppliers(membership) ? 'parties.advance' : `common.${side}`)
}
