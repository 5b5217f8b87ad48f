import { eq } from 'drizzle-orm'

import { stores } from '@/db/schema'
import { requestInvoiceNumbers } from '@/features/numbering/number-reservation'
import { commitChange } from '@/features/sync/change-service'
import type { RecordFields } from '@/features/sync/records'
import type { OnlineContext } from '@/features/sync/sync-context'
import { RuleError } from '@/lib/rule-error'

import { selectWorkspace } from './active-selection'
import { requirePermission } from './permissions'
import type { ServiceContext } from './service-context'
import type { WorkspaceContext } from './workspace'

export type BusinessFields = RecordFields<'business'>
export type NewBusiness = Pick<BusinessFields, 'name' | 'stateCode'> & Partial<BusinessFields>

export const DEFAULT_BUSINESS_FIELDS: Omit<BusinessFields, 'name' | 'stateCode'> = {
  legalName: null,
  gstin: null,
  registrationType: 'regular',
  address: null,
  phone: null,
  upiId: null,
  bankName: null,
  bankAccountNumber: null,
  bankIfsc: null,
  terms: null,
  logoImageHash: null,
  signatureImageHash: null,
  defaultTemplateId: 'modern',
  booksLockedThrough: null,
  booksLockedAt: null,
}

/**
 * Creates a business on the server, opens its Main store and returns that store's id.
 * Retrying with the same `businessId` creates no second business.
 */
export async function createBusiness(
  context: OnlineContext,
  businessId: string,
  fields: NewBusiness,
): Promise<string> {
  await context.api.request('post', '/businesses', {
    body: { id: businessId, profile: { ...DEFAULT_BUSINESS_FIELDS, ...fields } },
  })
  await context.syncNow()
  const [store] = await context.database
    .select()
    .from(stores)
    .where(eq(stores.businessId, businessId))
  if (!store) throw new RuleError('errors.notFound')

  // The server ignores a retry, whose `fields` the user may have corrected.
  await commitChange({ ...context, businessId }, (change) =>
    change.updateRecord('business', businessId, fields),
  )
  await requestInvoiceNumbers({ ...context, businessId, storeId: store.id })
  await selectWorkspace(context, { businessId, storeId: store.id, showsAllStores: false })
  return store.id
}

export async function updateBusiness(
  context: ServiceContext,
  fields: Partial<BusinessFields>,
): Promise<void> {
  requirePermission(context.membership, 'manage_business')
  await commitChange(context, (change) =>
    change.updateRecord('business', context.businessId, fields),
  )
}

/** Syncs first, so that the records which the server retains are complete. */
export async function deleteBusiness(context: WorkspaceContext): Promise<void> {
  await context.syncNow()
  await context.api.request('delete', '/businesses/{business_id}', {
    path: { business_id: context.businessId },
  })
  await context.syncNow()
}
