import { and, eq, inArray, type SQL } from 'drizzle-orm'
import { range } from 'es-toolkit'

import type { Executor } from '@/db/database'
import { orderNewestFirst } from '@/db/date-paging'
import {
  documents,
  numberBlocks,
  numberSeries,
  type DocumentType,
  type numberRequests,
} from '@/db/schema'
import { isOneOf } from '@/db/sql-helpers'
import type { ServiceContext } from '@/features/businesses/service-context'

import { formatDocumentNumber, getStartNumber, MAX_NUMBER_LENGTH } from './document-numbers'

const RECENT_DOCUMENT_COUNT = 1000

export interface SeriesKey {
  businessId: string
  storeId: string
  documentType: DocumentType
  fiscalYear: string
}

export interface ReservedNumber {
  requestId: string
  sequence: number
  number: string
}

export function isInSeries(
  table: typeof numberBlocks | typeof numberRequests,
  key: SeriesKey,
): SQL | undefined {
  return and(
    eq(table.storeId, key.storeId),
    eq(table.documentType, key.documentType),
    eq(table.fiscalYear, key.fiscalYear),
  )
}

/** The numbers that this device can still issue under the series' current prefix, lowest first. */
export async function listAvailableNumbers(
  executor: Executor,
  key: SeriesKey,
): Promise<ReservedNumber[]> {
  const [series] = await executor
    .select()
    .from(numberSeries)
    .where(
      and(eq(numberSeries.storeId, key.storeId), eq(numberSeries.documentType, key.documentType)),
    )
  if (!series) return []

  const blocks = await executor
    .select()
    .from(numberBlocks)
    .where(isInSeries(numberBlocks, key))
    .orderBy(numberBlocks.nextNumber)
  const startNumber = getStartNumber(series, key.fiscalYear)
  const reserved = blocks
    .flatMap(({ requestId, nextNumber, lastNumber }) =>
      range(nextNumber, lastNumber + 1).map((sequence) => ({
        requestId,
        sequence,
        number: formatDocumentNumber(series.prefix, key.fiscalYear, sequence),
      })),
    )
    .filter(({ sequence, number }) => sequence >= startNumber && number.length <= MAX_NUMBER_LENGTH)

  const numbers = reserved.map(({ number }) => number)
  const usedNumbers = await findUsedNumbers(executor, key.businessId, numbers)
  return reserved.filter(({ number }) => !usedNumbers.has(number))
}

/** Those of `numbers` that a document on this phone already has. */
export async function findUsedNumbers(
  executor: Executor,
  businessId: string,
  numbers: readonly string[],
): Promise<Set<string>> {
  // Filtering by business in SQL would let the planner choose the business index over this one.
  const rows = await executor
    .select({ businessId: documents.businessId, number: documents.number })
    .from(documents)
    .where(isOneOf(documents.number, numbers))
  return new Set(rows.filter((row) => row.businessId === businessId).map((row) => row.number))
}

/** Whether this device has invoice numbers for the store, or its user made a recent invoice there. */
export async function isBillingInStore(context: ServiceContext): Promise<boolean> {
  const { database, businessId, storeId, userId } = context
  const blockCount = await database.$count(
    numberBlocks,
    and(eq(numberBlocks.storeId, storeId), eq(numberBlocks.documentType, 'invoice')),
  )
  if (blockCount > 0) return true

  const recentIds = database
    .select({ id: documents.id })
    .from(documents)
    .where(eq(documents.businessId, businessId))
    .orderBy(...orderNewestFirst(documents))
    .limit(RECENT_DOCUMENT_COUNT)
  const invoiceCount = await database.$count(
    documents,
    and(
      inArray(documents.id, recentIds),
      eq(documents.storeId, storeId),
      eq(documents.type, 'invoice'),
      eq(documents.createdBy, userId),
    ),
  )
  return invoiceCount > 0
}
