import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { RowCard } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { matchesSearch } from '@/features/reports/catalogue-search'
import { useTranslate } from '@/i18n/use-translate'

/** The report catalogue's entry to GST filing. Hidden when it does not match `searchText`. */
export function FilingLink({ searchText }: { searchText: string }): ReactNode {
  const t = useTranslate()
  const title = t('gstReports.share.accountant')
  const subtitle = t('gstReports.share.accountantDetail')
  const keywords = [
    title,
    subtitle,
    t('gstReports.filing.title'),
    t('gstReports.filing.portal'),
    t('gstReports.share.portalJson'),
  ]
  if (!matchesSearch(keywords, searchText)) return null
  return (
    <RowCard>
      <ListRow
        hasChevron
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon="paper-plane-outline" size={36} />}
        onPress={() => router.push('/reports/gst-filing')}
      />
    </RowCard>
  )
}
