/** Loads and saves the form of an existing party. */
import type { Party } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'
import { pickChangedFields } from '@/features/sync/patches'

import { getOpeningBalance } from './opening-balance-service'
import type { PartyFormOutput } from './party-form'
import { requirePartySummary } from './party-repository'
import { updateParty } from './party-service'

/** What the editor showed when it opened. */
export interface PartySnapshot {
  party: Party
  openingBalancePaise: number
}

export async function loadPartySnapshot(
  context: ServiceContext,
  partyId: string,
): Promise<PartySnapshot> {
  const { party } = await requirePartySummary(context, partyId, [context.storeId])
  return { party, openingBalancePaise: await getOpeningBalance(context, partyId) }
}

/** Writes only what differs from `snapshot`, so an edit that synced in meanwhile is kept. */
export async function savePartyEdits(
  context: ServiceContext,
  snapshot: PartySnapshot,
  { fields, openingBalancePaise }: PartyFormOutput,
): Promise<void> {
  const { party } = snapshot
  const changedFields = pickChangedFields('party', party, fields)
  const changedBalancePaise =
    openingBalancePaise === snapshot.openingBalancePaise ? undefined : openingBalancePaise
  await updateParty(context, party.id, changedFields, changedBalancePaise)
}
