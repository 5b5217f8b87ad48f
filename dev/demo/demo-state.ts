import type { DocumentType, Item, Party, TradeDocument } from '@/db/schema'
import { getToday } from '@/features/businesses/service-context'
import type { WorkspaceContext } from '@/features/businesses/workspace'
import { requestNumbers, sendNumberRequests } from '@/features/numbering/number-reservation'

import { createTestDocument, type TestDocumentOptions } from '../testing/factories'
import { createLinkedDocument } from '../testing/linked-documents'
import type { Random } from '../testing/random'

export interface DemoState {
  main: WorkspaceContext
  branch: WorkspaceContext
  godown: WorkspaceContext
  /** The earlier ones sell more often. */
  items: Item[]
  parties: Party[]
  random: Random
}

/** Reserves numbers as opening the editor would, so no document uses the overflow series. */
async function reserveNumbers(context: WorkspaceContext, type: DocumentType): Promise<void> {
  await requestNumbers(context, type, getToday(context))
  await sendNumberRequests(context, context.businessId)
}

export async function saveDocument(
  context: WorkspaceContext,
  type: DocumentType,
  options: TestDocumentOptions,
): Promise<TradeDocument> {
  await reserveNumbers(context, type)
  return createTestDocument(context, type, options)
}

/** With `isFirstLineOnly`, the other lines of `source` are not converted or returned. */
export async function saveLinkedDocument(
  context: WorkspaceContext,
  source: TradeDocument,
  type: DocumentType,
  { isFirstLineOnly = false } = {},
): Promise<TradeDocument> {
  await reserveNumbers(context, type)
  const quantitiesMilli = source.lines.map((line, index) =>
    isFirstLineOnly && index > 0 ? 0 : line.quantityMilli,
  )
  return createLinkedDocument(context, source, type, { quantitiesMilli })
}
