import type { PartyType } from '@/db/schema'
import { requirePermission } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'
import { commitChange } from '@/features/sync/change-service'
import { requireRecord } from '@/features/sync/record-repository'
import type { RecordFields } from '@/features/sync/records'

import { writeOpeningBalances } from './opening-balance-service'

export type PartyFields = RecordFields<'party'>
export type NewParty = Pick<PartyFields, 'name'> & Partial<PartyFields>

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

function requirePartyPermission(context: ServiceContext, type: PartyType): void {
  requirePermission(context.membership, type === 'supplier' ? 'manage_parties' : 'manage_customers')
}

/** `openingBalancePaise` is positive when the party owes the business. */
export async function createParty(
  context: ServiceContext,
  input: NewParty,
  openingBalancePaise = 0,
): Promise<string> {
  const fields = { ...DEFAULT_PARTY_FIELDS, ...input }
  requirePartyPermission(context, fields.type)
  const partyId = context.generateId()
  await commitChange(context, async (change) => {
    change.createRecord('party', partyId, fields)
    await writeOpeningBalances(context, change, [
      { partyId, partyType: fields.type, amountPaise: openingBalancePaise },
    ])
  })
  return partyId
}

export async function updateParty(
  context: ServiceContext,
  partyId: string,
  fields: Partial<Omit<PartyFields, 'deletedAt'>>,
  openingBalancePaise?: number,
): Promise<void> {
  await commitChange(context, async (change) => {
    const stored = await requireRecord(change.transaction, 'party', partyId)
    const partyType = fields.type ?? stored.type
    requirePartyPermission(context, stored.type)
    requirePartyPermission(context, partyType)
    change.updateRecord('party', partyId, fields)
    if (openingBalancePaise === undefined) return
    await writeOpeningBalances(context, change, [
      { partyId, partyType, amountPaise: openingBalancePaise },
    ])
  })
}
