import { useState, type ReactNode } from 'react'

import { DetailRow } from '@/components/data/detail-row'
import { Sheet } from '@/components/overlay/sheet'
import { Chip } from '@/components/ui/chip'
import { useTranslate } from '@/i18n/use-translate'

import { formatCell, listColumns } from '../report-format'
import type { ReportRequest, ReportRow } from '../report-types'

interface TotalsChipProps {
  request: ReportRequest
  totals: ReportRow
}

/** Absent when the headline already shows every total. */
export function TotalsChip({ request, totals }: TotalsChipProps): ReactNode {
  const t = useTranslate()
  const [isOpen, setIsOpen] = useState(false)
  const columns = listColumns(request).filter((column) => column.isSummed)
  const headlineKeys: readonly string[] = request.report.headline
  if (columns.every(({ key }) => headlineKeys.includes(key))) return null
  return (
    <>
      <Chip icon="calculator-outline" label={t('reports.totals')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('reports.totals')} onClose={() => setIsOpen(false)}>
          {columns.map((column) => (
            <DetailRow key={column.key} label={column.label} value={formatCell(column, totals)} />
          ))}
        </Sheet>
      )}
    </>
  )
}
