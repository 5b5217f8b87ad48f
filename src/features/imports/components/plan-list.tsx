import { groupBy, noop } from 'es-toolkit'
import { useMemo, type ReactNode } from 'react'

import { DataList } from '@/components/data/data-list'
import { ListRow } from '@/components/data/list-row'
import { SummaryStrip, type Figure } from '@/components/data/summary-strip'
import { Text } from '@/components/ui/text'
import { useTranslate } from '@/i18n/use-translate'
import { formatCount } from '@/lib/number-format'
import type { ColorName } from '@/theme/tokens'

import type { ImportPlan } from '../import-service'

const STATUSES = ['faulty', 'updated', 'new', 'unchanged'] as const

interface ListedRow {
  rowNumber: number
  name: string
  status: (typeof STATUSES)[number]
  message?: string
}

/** The counts, then `children`, then every row of the file by outcome. */
export function PlanList({ plan, children }: { plan: ImportPlan; children: ReactNode }): ReactNode {
  const t = useTranslate()
  const rows = useMemo(() => listRows(plan), [plan])

  function createFigure(status: ListedRow['status'], color?: ColorName): Figure {
    const count = rows.filter((row) => row.status === status).length
    const label = t(`imports.status.${status}`)
    return { label, value: formatCount(count), color: count > 0 ? color : undefined }
  }

  return (
    <DataList
      query={{ data: rows, error: null, refetch: noop }}
      getKey={(row) => String(row.rowNumber)}
      getSectionTitle={(row) => t(`imports.status.${row.status}`)}
      renderRow={({ rowNumber, name, message }) => (
        <ListRow
          title={name || '—'}
          subtitle={
            message !== undefined && (
              <Text variant="caption" color="destructive">
                {message}
              </Text>
            )
          }
          valueDetail={t('imports.row', { rowNumber })}
        />
      )}
      header={
        <>
          <SummaryStrip
            figures={[
              createFigure('new', 'inflow'),
              createFigure('updated'),
              createFigure('faulty', 'destructive'),
            ]}
          />
          {children}
        </>
      }
      hasTallHeader
      empty={{
        icon: 'document-text-outline',
        tone: 'neutral',
        title: t('imports.fileErrors.empty'),
      }}
    />
  )
}

function listRows({ rows, faults }: ImportPlan): ListedRow[] {
  const listedRows: ListedRow[] = [
    ...faults.map((fault) => ({ ...fault, status: 'faulty' as const })),
    ...rows.map(({ rowNumber, name, plan }) => ({ rowNumber, name, status: plan.status })),
  ]
  const rowsByStatus = groupBy(listedRows, (row) => row.status)
  return STATUSES.flatMap((status) => rowsByStatus[status] ?? [])
}
