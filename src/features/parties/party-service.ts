import { chunk } from 'es-toolkit'

import type { Permission } from '@/db/schema'
import { requirePermission } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'
import { commitChange, type ChangeWriter } from '@/features/sync/change-service'
import { requireRecord } from '@/features/sync/record-repository'
import type { RecordFields } from '@/features/sync/records'

import { writeOpeningBalances } from './opening-balance-service'

export type PartyFields = RecordFields<'party'>
export type NewParty = Pick<PartyFields, 'name'> & Partial<PartyFields>

/** Keeps a change with the longest names below the server's limit of 2 MB for one push. */
export const MAX_PARTIES_PER_CHANGE = 1000

export const DEFAULT_PARTY_FIELDS: Omit<PartyFields, 'name'> = {
  type: 'customer',
  phone: null,
  email: null,
  gstin: null,
  stateCode: null,
  address: null,
  groupId: null,
  creditDays: 0,
  deletedAt: null,
}

/** `openingBalancePaise` is positive when the party owes the business. */
export function createParty(
  context: ServiceContext,
  input: NewParty,
  openingBalancePaise = 0,
): Promise<string> {
  return commitChange(context, async (change) => {
    const partyId = writeParty(context, change, input)
    const partyType = input.type ?? DEFAULT_PARTY_FIELDS.type
    await writeOpeningBalances(context, change, [
      { partyId, partyType, amountPaise: openingBalancePaise },
    ])
    return partyId
  })
}

export async function createParties(
  context: ServiceContext,
  inputs: readonly NewParty[],
): Promise<string[]> {
  const partyIds: string[] = []
  for (const batch of chunk(inputs, MAX_PARTIES_PER_CHANGE)) {
    await commitChange(context, (change) => {
      for (const input of batch) partyIds.push(writeParty(context, change, input))
    })
  }
  return partyIds
}

/** Without `openingBalancePaise`, the opening balance in the context's store keeps its amount. */
export async function updateParty(
  context: ServiceContext,
  partyId: string,
  fields: Partial<Omit<PartyFields, 'deletedAt'>>,
  openingBalancePaise?: number,
): Promise<void> {
  await commitChange(context, async (change) => {
    const stored = await requireRecord(change.transaction, 'party', partyId)
    const partyType = fields.type ?? stored.type
    const changesType = partyType !== stored.type
    const permission = changesType ? 'manage_parties' : getEditPermission(stored)
    requirePermission(context.membership, permission)
    change.updateRecord('party', partyId, fields)
    if (!changesType && openingBalancePaise === undefined) return
    await writeOpeningBalances(context, change, [
      { partyId, partyType, amountPaise: openingBalancePaise },
    ])
  })
}

/** Its documents, payments and balance stay. */
export function deleteParty(context: ServiceContext, partyId: string): Promise<void> {
  return setDeletionTime(context, partyId, context.getTime())
}

export function restoreParty(context: ServiceContext, partyId: string): Promise<void> {
  return setDeletionTime(context, partyId, null)
}

export function getEditPermission(party: PartyFields): Permission {
  const isActiveCustomer = party.type !== 'supplier' && party.deletedAt === null
  return isActiveCustomer ? 'manage_customers' : 'manage_parties'
}

function writeParty(context: ServiceContext, change: ChangeWriter, input: NewParty): string {
  const fields = { ...DEFAULT_PARTY_FIELDS, ...input }
  const permission = fields.type === 'customer' ? 'manage_customers' : 'manage_parties'
  requirePermission(context.membership, permission)
  const partyId = context.generateId()
  change.createRecord('party', partyId, fields)
  return partyId
}

async function setDeletionTime(
  context: ServiceContext,
  partyId: string,
  deletedAt: number | null,
): Promise<void> {
  requirePermission(context.membership, 'manage_parties')
  await commitChange(context, (change) => change.updateRecord('party', partyId, { deletedAt }))
}
