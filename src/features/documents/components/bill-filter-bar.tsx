import { useState, type ReactNode } from 'react'

import { FilterChip } from '@/components/data/filter-chip'
import { PeriodChip } from '@/components/data/period-chip'
import { Chip, ChipRow } from '@/components/ui/chip'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { usePermission } from '@/features/businesses/components/use-workspace'
import { PartyPickerSheet } from '@/features/parties/components/party-picker-sheet'
import { useParty } from '@/features/parties/components/use-party'
import { useTranslate } from '@/i18n/use-translate'

import { STATUS_FILTERS } from '../document-filter'
import { LEDGER_TYPES, listDocumentTypes } from '../document-rules'
import type { BillFilters } from './use-bill-filters'

interface FilterProps {
  filters: BillFilters
}

export function BillFilterBar({ filters }: FilterProps): ReactNode {
  const t = useTranslate()
  const canSeePurchases = usePermission('manage_purchases')
  const { filter, setParameters } = filters
  return (
    <>
      {canSeePurchases && (
        <SegmentedControl
          options={LEDGER_TYPES.map((value) => ({
            value,
            label: t(`documents.ledger.${value}.title`),
          }))}
          value={filter.ledgerType}
          onChange={(ledgerType) =>
            setParameters({ ledgerType, type: undefined, partyId: undefined })
          }
        />
      )}
      <ChipRow>
        <PeriodChip value={filters.period} onChange={filters.setPeriod} />
        <FilterChip
          label={t('documents.list.type')}
          options={listDocumentTypes(filter.ledgerType).map((value) => ({
            value,
            label: t(`common.documentType.${value}`),
          }))}
          value={filter.type ?? null}
          onChange={(type) => setParameters({ type: type ?? undefined })}
        />
        <FilterChip
          label={t('documents.list.status')}
          options={STATUS_FILTERS.map((value) => ({
            value,
            label: t(`documents.status.${value}`),
          }))}
          value={filter.status ?? null}
          onChange={(status) => setParameters({ status: status ?? undefined })}
        />
        <PartyChip filters={filters} />
      </ChipRow>
    </>
  )
}

function PartyChip({ filters }: FilterProps): ReactNode {
  const t = useTranslate()
  const [isOpen, setIsOpen] = useState(false)
  const { partyId, ledgerType } = filters.filter
  const party = useParty(partyId ?? null)
  const label = t('documents.list.party')
  return (
    <>
      <Chip
        hasMenu
        label={party?.name ?? label}
        accessibilityLabel={`${label}: ${party?.name ?? t('common.all')}`}
        isSelected={partyId !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PartyPickerSheet
          ledgerType={ledgerType}
          noPartyLabel={t('documents.list.allParties')}
          onSelect={(selected) => filters.setParameters({ partyId: selected?.id })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
