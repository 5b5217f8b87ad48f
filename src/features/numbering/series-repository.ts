import { eq } from 'drizzle-orm'
import { sortBy } from 'es-toolkit'

import { numberSeries, type NumberSeries } from '@/db/schema'
import { getToday, type DeviceContext } from '@/features/businesses/service-context'
import { DOCUMENT_TYPES } from '@/features/documents/document-rules'

import { getStartNumber } from './document-numbers'
import { listAvailableNumbers } from './number-repository'
import { getSeriesKey } from './number-reservation'
import type { SeriesSettings } from './series-form'

export async function listSeriesSettings(
  context: DeviceContext,
  storeId: string,
): Promise<SeriesSettings[]> {
  const rows = await context.database
    .select()
    .from(numberSeries)
    .where(eq(numberSeries.storeId, storeId))
  const sortedRows = sortBy(rows, [(series) => DOCUMENT_TYPES.indexOf(series.documentType)])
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
