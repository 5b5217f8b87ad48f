import { and, eq, lte, sql } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { numberBlocks, overflowCounters, type DocumentType } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'
import type { BusinessDate } from '@/lib/dates'
import { RuleError } from '@/lib/rule-error'

import {
  BLOCK_SIZE,
  formatDocumentNumber,
  getOverflowPrefix,
  MAX_NUMBER_LENGTH,
} from './document-numbers'
import {
  findUsedNumbers,
  isInSeries,
  listAvailableNumbers,
  type SeriesKey,
} from './number-repository'
import { getSeriesKey, queueNumberRequest } from './number-reservation'

/** Call inside the transaction that saves the document, so a failed save uses no number. */
export async function assignDocumentNumber(
  context: ServiceContext,
  transaction: Executor,
  documentType: DocumentType,
  date: BusinessDate,
): Promise<string> {
  const key = getSeriesKey(context, documentType, date)
  const [lowest, ...remaining] = await listAvailableNumbers(transaction, key)
  if (remaining.length < BLOCK_SIZE)
    await queueNumberRequest(transaction, key, context.generateId())
  if (!lowest) return assignOverflowNumber(transaction, key, context.membership.deviceCode)

  await transaction
    .update(numberBlocks)
    .set({ nextNumber: lowest.sequence + 1 })
    .where(eq(numberBlocks.requestId, lowest.requestId))
  await transaction
    .delete(numberBlocks)
    .where(and(isInSeries(numberBlocks, key), lte(numberBlocks.lastNumber, lowest.sequence)))
  return lowest.number
}

async function assignOverflowNumber(
  transaction: Executor,
  key: SeriesKey,
  deviceCode: string | null,
): Promise<string> {
  if (deviceCode === null) throw new RuleError('errors.noNumbers')
  const prefix = getOverflowPrefix(key.documentType, deviceCode)
  for (;;) {
    const sequence = await incrementOverflowCounter(transaction, key, prefix)
    const number = formatDocumentNumber(prefix, key.fiscalYear, sequence)
    if (number.length > MAX_NUMBER_LENGTH) throw new RuleError('errors.noNumbers')
    // A server restored from a backup can give this device a code that another has used.
    const usedNumbers = await findUsedNumbers(transaction, key.businessId, [number])
    if (!usedNumbers.has(number)) return number
  }
}

async function incrementOverflowCounter(
  transaction: Executor,
  { businessId, fiscalYear }: SeriesKey,
  prefix: string,
): Promise<number> {
  const [counter] = await transaction
    .insert(overflowCounters)
    .values({ businessId, prefix, fiscalYear, lastNumber: 1 })
    .onConflictDoUpdate({
      target: [overflowCounters.businessId, overflowCounters.prefix, overflowCounters.fiscalYear],
      set: { lastNumber: sql`${overflowCounters.lastNumber} + 1` },
    })
    .returning()
  return counter!.lastNumber
}
