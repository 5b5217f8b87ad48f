import { omitBy, uniq } from 'es-toolkit'
import { colToLetter } from 'hucre/xlsx'
import { useState, type ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { SelectField } from '@/components/form/select-field'
import { Footer } from '@/components/layout/footer'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { OptionSheet } from '@/components/overlay/option-sheet'
import { Button } from '@/components/ui/button'
import { RowCard } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Notice } from '@/components/ui/notice'
import type { Option } from '@/components/ui/option'
import { SectionTitle } from '@/components/ui/section-title'
import { translate, type TranslationKey } from '@/i18n/translate'
import { useTranslate } from '@/i18n/use-translate'
import { formatCount } from '@/lib/number-format'

import { listColumns, type ColumnMapping, type ImportColumns } from '../columns'
import type { ImportTable } from '../import-table'
import { quoteCell } from '../row-parser'

const SAMPLE_ROW_COUNT = 50

interface ColumnsStepProps {
  fileName: string
  table: ImportTable
  columns: ImportColumns
  onSheetChange(sheetName: string): unknown
  onMappingChange(mapping: ColumnMapping): void
  onContinue(): unknown
}

export function ColumnsStep(props: ColumnsStepProps): ReactNode {
  const { table, onMappingChange } = props
  const { mapping, sheetNames } = table
  const t = useTranslate()
  const options = listColumnOptions(table)
  const problemKey = findProblem(table)
  const count = table.rows.length
  // Only an exported file has ids.
  const columns = listColumns(props.columns).filter(([field]) => field !== 'id' || 'id' in mapping)

  function assignColumn(field: string, index: number | undefined): void {
    onMappingChange({ ...omitBy(mapping, (other) => other === index), [field]: index })
  }

  return (
    <Screen title={t('imports.columnsTitle')} subtitle={props.fileName}>
      <ScrollContent>
        {sheetNames.length > 1 && (
          <SelectField
            label={t('imports.sheet')}
            options={sheetNames.map((name) => ({ value: name, label: name }))}
            value={table.sheetName}
            onChange={props.onSheetChange}
          />
        )}
        <SectionTitle
          title={t('imports.tableSummary', {
            count,
            total: formatCount(count),
            rowNumber: table.header.rowNumber,
          })}
        />
        <RowCard>
          {columns.map(([field, { labelKey }]) => (
            <FieldRow
              key={field}
              label={t(labelKey)}
              options={options}
              columnIndex={mapping[field]}
              onChange={(index) => assignColumn(field, index)}
            />
          ))}
        </RowCard>
      </ScrollContent>
      <Footer summary={problemKey && <Notice message={t(problemKey)} />}>
        <Button
          grow={1}
          label={t('imports.continue')}
          isDisabled={problemKey !== null}
          onPress={props.onContinue}
        />
      </Footer>
    </Screen>
  )
}

interface FieldRowProps {
  label: string
  options: readonly Option<number>[]
  columnIndex: number | undefined
  onChange(columnIndex: number | undefined): void
}

function FieldRow({ label, options, columnIndex, onChange }: FieldRowProps): ReactNode {
  const t = useTranslate()
  const [isOpen, setIsOpen] = useState(false)
  const column = options.find((option) => option.value === columnIndex)
  return (
    <>
      <ListRow
        title={label}
        titleColor={column ? undefined : 'mutedForeground'}
        subtitle={
          column
            ? [column.label, column.detail].filter(Boolean).join(': ')
            : t('imports.notImported')
        }
        leading={
          column ? (
            <Icon name="checkmark-circle" color="inflow" />
          ) : (
            <Icon name="ellipse-outline" color="mutedForeground" />
          )
        }
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={[{ value: undefined, label: t('imports.notImported') }, ...options]}
          value={columnIndex}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

function findProblem({ rows, mapping }: ImportTable): TranslationKey | null {
  if (rows.length === 0) return 'imports.fileErrors.empty'
  return mapping.name === undefined ? 'imports.chooseNameColumn' : null
}

/** Each column's header and first values. */
function listColumnOptions({ header, rows }: ImportTable): Option<number>[] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT)
  return header.cells.flatMap((cell, index) => {
    const samples = sampleRows.map(({ cells }) => quoteCell(cells[index] ?? '')).filter(Boolean)
    if (cell === '' && samples.length === 0) return []
    const label = quoteCell(cell) || translate('imports.column', { letter: colToLetter(index) })
    return { value: index, label, detail: uniq(samples).slice(0, 2).join(' · ') }
  })
}
