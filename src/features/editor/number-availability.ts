import { noop, withTimeout } from 'es-toolkit'

import type { ServiceContext } from '@/features/businesses/service-context'
import type { DocumentDraft } from '@/features/documents/document-draft'
import { listAvailableNumbers } from '@/features/numbering/number-repository'
import { getSeriesKey } from '@/features/numbering/number-reservation'
import type { OnlineContext } from '@/features/sync/sync-context'

const RESERVATION_TIMEOUT_MS = 3000

type SeriesFields = Pick<DocumentDraft, 'type' | 'date'>

export async function hasReservedNumber(
  context: ServiceContext,
  { type, date }: SeriesFields,
): Promise<boolean> {
  return (
    (await listAvailableNumbers(context.database, getSeriesKey(context, type, date))).length > 0
  )
}

/**
 * A phone's first document of a type can be saved before its block arrives. This gives the block a
 * moment, so that a connected phone avoids the overflow series. A failed sync is not an error.
 */
export async function waitForReservation(
  context: ServiceContext & Pick<OnlineContext, 'syncNow'>,
  draft: SeriesFields,
  timeoutMs = RESERVATION_TIMEOUT_MS,
): Promise<void> {
  if (await hasReservedNumber(context, draft)) return
  await withTimeout(context.syncNow, timeoutMs).catch(noop)
}
