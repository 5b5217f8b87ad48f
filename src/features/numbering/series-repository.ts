import { and, eq } from 'drizzle-orm'
import { sortBy } from 'es-toolkit'

import { numberSeries, type DocumentType, type NumberSeries } from '@/db/schema'
import { isOneOf } from '@/db/sql-helpers'
import { getToday, type DeviceContext } from '@/features/businesses/service-context'
import { DOCUMENT_TYPES } from '@/features/documents/document-rules'

import { getStartNumber } from './document-numbers'
import { listAvailableNumbers } from './number-repository'
import { getSeriesKey } from './number-reservation'
import type { SeriesSettings } from './series-form'

export async function listSeriesSettings(
  context: DeviceContext,
  storeId: string,
  documentTypes: readonly DocumentType[] = DOCUMENT_TYPES,
): Promise<SeriesSettings[]> {
  const rows = await context.database
    .select()
    .from(numberSeries)
    .where(
      and(eq(numberSeries.storeId, storeId), isOneOf(numberSeries.documentType, documentTypes)),
    )
  const sortedRows = sortBy(rows, [(series) => documentTypes.indexOf(series.documentType)])
  return Promise.all(sortedRows.map((series) => loadSeriesSettings(context, series)))
}

async function loadSeriesSettings(
  context: DeviceContext,
  series: NumberSeries,
): Promise<SeriesSettings> {
  const { id, documentType, prefix } = series
  const key = getSeriesKey(series, documentType, getToday(context))
  const startNumber = getStartNumber(series, key.fiscalYear)
  const [lowest] = await listAvailableNumbers(context.database, key)
  const nextSequence = lowest?.sequence ?? startNumber
  return { id, documentType, prefix, startNumber, nextSequence, fiscalYear: key.fiscalYear }
}
