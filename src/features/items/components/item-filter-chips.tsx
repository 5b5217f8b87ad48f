import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { FilterChip } from '@/components/data/filter-chip'
import { Chip, ChipRow } from '@/components/ui/chip'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { formatCount } from '@/lib/number-format'

import { getItemCounts, listCategories } from '../item-repository'

/** The route parameters of the Items tab. */
export interface ItemListParameters {
  filter?: 'low' | 'services'
  category?: string
}

function appendCount(label: string, count: number | undefined): string {
  return count ? `${label} ${formatCount(count)}` : label
}

export function ItemFilterChips({ filter, category }: ItemListParameters): ReactNode {
  const t = useTranslate()
  const { storeIds } = useWorkspace()
  const { data: categories = [] } = useLocalQuery(['itemCategories'], listCategories)
  const { data: counts } = useLocalQuery(['itemCounts', category], (context) =>
    getItemCounts(context, { storeIds, category }),
  )
  const chips = [
    { value: undefined, label: appendCount(t('common.all'), counts?.itemCount) },
    { value: 'low', label: appendCount(t('items.lowStock'), counts?.lowStockCount) },
    { value: 'services', label: t('items.services') },
  ]
  return (
    <ChipRow>
      {chips.map(({ value, label }) => (
        <Chip
          key={value ?? 'all'}
          role="radio"
          label={label}
          isSelected={value === filter}
          onPress={() => router.setParams({ filter: value })}
        />
      ))}
      {categories.length > 0 && (
        <FilterChip
          label={t('items.category')}
          options={categories.map((name) => ({ value: name, label: name }))}
          value={category ?? null}
          onChange={(name) => router.setParams({ category: name ?? undefined })}
        />
      )}
    </ChipRow>
  )
}
