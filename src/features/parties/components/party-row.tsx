import { compact } from 'es-toolkit'
import type { ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { Badge } from '@/components/ui/badge'
import { IconTile } from '@/components/ui/icon-tile'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'
import { formatPhone } from '@/lib/phone'

import { getBalanceLabel, getPartyTypeLabel } from '../party-labels'
import type { PartySummary } from '../party-repository'

const NO_BREAK_SPACE = '\u00a0'

interface PartyRowProps {
  summary: PartySummary
  onPress(): void
}

export function PartyRow({ summary, onPress }: PartyRowProps): ReactNode {
  const { party, balancePaise, overduePaise } = summary
  const t = useTranslate()
  const { membership } = useWorkspace()
  const balanceLabel = getBalanceLabel(membership, summary)
  const phone = party.phone && formatPhone(party.phone).replace(' ', NO_BREAK_SPACE)
  const details = [getPartyTypeLabel(membership, party), phone]
  const overdueLabel = t(overduePaise < balancePaise ? 'parties.partOverdue' : 'parties.overdue')
  const balance = balancePaise !== 0 && {
    value: formatMoneyShort(Math.abs(balancePaise)),
    valueDetail:
      overduePaise > 0 ? <Badge label={overdueLabel} tone="destructive" /> : balanceLabel,
  }
  return (
    <ListRow
      title={party.name}
      subtitle={compact(details).join(' · ')}
      leading={<IconTile name={party.name} />}
      valueColor={balancePaise > 0 ? 'inflow' : 'outflow'}
      onPress={onPress}
      {...balance}
    />
  )
}
