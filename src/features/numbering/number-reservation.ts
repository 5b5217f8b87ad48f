import { eq } from 'drizzle-orm'

import { hasApiErrorCode } from '@/api/api-error'
import type { Executor } from '@/db/database'
import { numberBlocks, numberRequests, type DocumentType, type NumberSeries } from '@/db/schema'
import {
  getToday,
  type DeviceContext,
  type ServiceContext,
} from '@/features/businesses/service-context'
import type { SyncContext } from '@/features/sync/sync-context'
import { addDaysToDate, getFiscalYear, getMonthNumber, type BusinessDate } from '@/lib/dates'

import { BLOCK_SIZE } from './document-numbers'
import {
  isBillingInStore,
  isInSeries,
  listAvailableNumbers,
  type SeriesKey,
} from './number-repository'

const MARCH = 3
const DAYS_IN_MARCH = 31
const REFUSAL_CODES = ['forbidden', 'not_found', 'invalid_request', 'series_exhausted']

type StoreContext = Omit<ServiceContext, 'membership'>

export function getSeriesKey(
  { businessId, storeId }: Pick<SeriesKey, 'businessId' | 'storeId'>,
  documentType: DocumentType,
  date: BusinessDate,
): SeriesKey {
  return { businessId, storeId, documentType, fiscalYear: getFiscalYear(date) }
}

/** Queues a block request for the next sync, unless the series already has one. */
export async function queueNumberRequest(
  transaction: Executor,
  key: SeriesKey,
  requestId: string,
): Promise<void> {
  const pendingRequests = await transaction
    .select()
    .from(numberRequests)
    .where(isInSeries(numberRequests, key))
  if (pendingRequests.length === 0)
    await transaction.insert(numberRequests).values({ ...key, requestId })
}

/** Returns whether fewer than one block's numbers remain. */
async function queueRequestIfLow(
  context: DeviceContext,
  transaction: Executor,
  key: SeriesKey,
): Promise<boolean> {
  if ((await listAvailableNumbers(transaction, key)).length >= BLOCK_SIZE) return false
  await queueNumberRequest(transaction, key, context.generateId())
  return true
}

/** Asks for another block when fewer than one block's numbers remain for `date`'s fiscal year. */
export async function requestNumbers(
  context: StoreContext,
  documentType: DocumentType,
  date: BusinessDate,
): Promise<void> {
  const key = getSeriesKey(context, documentType, date)
  const isLow = await context.database.runTransaction((transaction) =>
    queueRequestIfLow(context, transaction, key),
  )
  if (isLow) context.notifyChange('outbox')
}

/** In March this covers the next fiscal year too, so that 1 April works offline. */
export async function requestInvoiceNumbers(context: StoreContext): Promise<void> {
  const today = getToday(context)
  await requestNumbers(context, 'invoice', today)
  if (getMonthNumber(today) === MARCH) {
    await requestNumbers(context, 'invoice', addDaysToDate(today, DAYS_IN_MARCH))
  }
}

/** An owner who only views a store reserves nothing, which would leave a gap in its series. */
export async function prepareStoreForBilling(context: ServiceContext): Promise<void> {
  if (context.membership.role !== 'owner' || (await isBillingInStore(context))) {
    await requestInvoiceNumbers(context)
  }
}

/** A raised start or a longer prefix can make the blocks that this device holds unusable. */
export async function refillChangedSeries(
  context: DeviceContext,
  transaction: Executor,
  changedSeries: readonly NumberSeries[],
): Promise<void> {
  for (const series of changedSeries) {
    const key = getSeriesKey(series, series.documentType, getToday(context))
    const blockCount = await transaction.$count(numberBlocks, isInSeries(numberBlocks, key))
    if (blockCount > 0) await queueRequestIfLow(context, transaction, key)
  }
}

export async function sendNumberRequests(context: SyncContext, businessId: string): Promise<void> {
  const requests = await context.database
    .select()
    .from(numberRequests)
    .where(eq(numberRequests.businessId, businessId))
  for (const request of requests) {
    const block = await context.api
      .request('post', '/numbers/reserve', { body: { ...request, deviceId: context.deviceId } })
      .catch((error: unknown) => {
        // A refusal is final; billing continues in the overflow series.
        if (hasApiErrorCode(error, ...REFUSAL_CODES)) return null
        throw error
      })
    await context.database.runTransaction(async (transaction) => {
      await transaction
        .delete(numberRequests)
        .where(eq(numberRequests.requestId, request.requestId))
      if (!block) return
      await transaction
        .insert(numberBlocks)
        .values({ ...request, nextNumber: block.firstNumber, lastNumber: block.lastNumber })
    })
    context.notifyChange('data')
  }
}
