import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { FilterChip } from '@/components/data/filter-chip'
import { SummaryStrip } from '@/components/data/summary-strip'
import { Chip, ChipRow } from '@/components/ui/chip'
import type { LedgerType } from '@/db/schema'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { ListEntryChip } from '@/features/managed-lists/components/list-entry-chip'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import { BALANCE_SIDES, type BalanceSide } from '../balance-side'
import { getBalanceTotals, type PartyFilter } from '../party-repository'
import { canSeeSuppliers } from '../party-visibility'

/** The chips and totals above the list. The chips keep their state in the route's parameters. */
export function PartyFilters({ filter }: { filter: PartyFilter }): ReactNode {
  const t = useTranslate()
  const showsSuppliers = canSeeSuppliers(useWorkspace().membership)
  const sides: readonly BalanceSide[] = showsSuppliers ? BALANCE_SIDES : ['toCollect']
  const { data: totals } = useLocalQuery(['balanceTotals', filter], (context) =>
    getBalanceTotals(context, filter.storeIds, filter),
  )

  return (
    <>
      <ChipRow>
        {sides.map((side) => (
          <Chip
            key={side}
            role="checkbox"
            label={t(`common.${side}`)}
            isSelected={filter.balanceSide === side}
            onPress={() =>
              router.setParams({ filter: filter.balanceSide === side ? undefined : side })
            }
          />
        ))}
        {showsSuppliers && (
          <FilterChip<LedgerType>
            label={t('parties.typeFilter')}
            options={[
              { value: 'sales', label: t('parties.customers') },
              { value: 'purchase', label: t('parties.suppliers') },
            ]}
            value={filter.ledgerType ?? null}
            onChange={(ledgerType) => router.setParams({ ledgerType: ledgerType ?? undefined })}
          />
        )}
        <ListEntryChip
          listType="party_group"
          value={filter.groupId ?? null}
          onChange={(groupId) => router.setParams({ groupId: groupId ?? undefined })}
        />
      </ChipRow>
      {totals && (
        <SummaryStrip
          figures={sides.map((side) => ({
            label: t(`common.${side}`),
            value: formatMoneyShort(totals[`${side}Paise`]),
            color: side === 'toCollect' ? 'inflow' : 'outflow',
          }))}
        />
      )}
    </>
  )
}
