import { and, eq, isNull } from 'drizzle-orm'
import { groupBy, keyBy, sumBy } from 'es-toolkit'

import { openingBalances, parties, partyGroups, type Party } from '@/db/schema'
import { isOneOf } from '@/db/sql-helpers'
import { requireUnlockedDate } from '@/features/businesses/books-lock'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import {
  writeOpeningBalances,
  type OpeningBalanceInput,
} from '@/features/parties/opening-balance-service'
import { DEFAULT_PARTY_FIELDS } from '@/features/parties/party-service'
import type { ChangeWriter } from '@/features/sync/change-service'
import { loadRecords, requireRecord } from '@/features/sync/record-repository'

import type { ImportDefaults, Importer, RowPlanner } from './importer'
import { PARTY_COLUMNS, type PartyValues } from './party-columns'
import { applyLedgerGroup, chooseType, mergePartyFields, resolveBalance } from './party-values'
import { normalizeName, type Identity } from './record-matching'
import { planRecordUpdate, writeRecordPlan, type RecordPlan } from './record-plan'

/** `opening` and `groupName` are null when they stay as they are. */
type PartyPlan = RecordPlan<'party'> & {
  opening: Omit<OpeningBalanceInput, 'partyId'> | null
  groupName: string | null
}

export const partyImporter: Importer<PartyValues, PartyPlan> = {
  kind: 'parties',
  permission: 'manage_parties',
  columns: PARTY_COLUMNS,
  // A family shares one phone, so a phone alone identifies nobody.
  matchKeys: [['id'], ['gstin', 'name'], ['gstin'], ['phone', 'name']],
  codeFields: ['gstin', 'phone'],
  getIdentity,
  listUniqueFields: (values) => (values.id ? ['id'] : ['name', 'phone', 'gstin']),
  loadIdentities,
  loadPlanner,
  writePlans,
}

function getIdentity({
  id,
  name,
  phone,
  gstin,
}: Pick<Party, 'name'> & Partial<Pick<Party, 'id' | 'phone' | 'gstin'>>): Identity {
  return { id, name: normalizeName(name), phone, gstin }
}

async function loadIdentities(context: ServiceContext): Promise<Identity[]> {
  const rows = await context.database
    .select({ id: parties.id, name: parties.name, phone: parties.phone, gstin: parties.gstin })
    .from(parties)
    .where(and(eq(parties.businessId, context.businessId), isNull(parties.deletedAt)))
    .orderBy(parties.id)
  return rows.map(getIdentity)
}

async function loadPlanner(
  context: ServiceContext,
  partyIds: readonly string[],
  defaults: ImportDefaults,
): Promise<RowPlanner<PartyValues, PartyPlan>> {
  const { database, storeId } = context
  const business = await requireRecord(database, 'business', context.businessId)
  const storedParties = await loadRecords(database, 'party', partyIds)
  const partiesById = keyBy(storedParties, ({ id }) => id)
  const groupIds = storedParties.flatMap(({ groupId }) => groupId ?? [])
  const groupsById = keyBy(await loadRecords(database, 'party_group', groupIds), ({ id }) => id)
  const balances = await database
    .select()
    .from(openingBalances)
    .where(isOneOf(openingBalances.partyId, partyIds))
  const balancesByPartyId = groupBy(balances, ({ partyId }) => partyId)

  return (rowValues, partyId) => {
    const values = applyLedgerGroup(rowValues)
    const stored = partyId === null ? undefined : partiesById[partyId]
    const base = stored ?? { ...DEFAULT_PARTY_FIELDS, type: chooseType(values, defaults) }
    const fields = mergePartyFields(base, values)

    const partyBalances = (stored && balancesByPartyId[stored.id]) ?? []
    const storedBalances = partyBalances.filter((balance) => balance.storeId === storeId)
    const storedPaise = sumBy(storedBalances, (balance) => balance.amountPaise)
    const amountPaise = resolveBalance(values, fields.type) ?? storedPaise
    // The type decides which ledger holds the balance, in every store.
    const movedBalances =
      fields.type === stored?.type
        ? []
        : partyBalances.filter((balance) => balance.amountPaise !== 0)
    for (const { date } of movedBalances) requireUnlockedDate(business, date)
    const changesAmount = amountPaise !== storedPaise
    if (changesAmount) requireUnlockedDate(business, storedBalances[0]?.date ?? getToday(context))
    const opening =
      changesAmount || movedBalances.length > 0 ? { amountPaise, partyType: fields.type } : null

    const storedGroupName = groupsById[stored?.groupId ?? '']?.name ?? ''
    const { groupName: rowGroupName = storedGroupName } = values
    const isSameGroup = normalizeName(rowGroupName) === normalizeName(storedGroupName)
    const groupName = isSameGroup ? null : rowGroupName
    if (!stored) {
      const usesDefault = { partyType: !values.type }
      return { status: 'new', usesDefault, recordId: null, fields, opening, groupName }
    }

    const plan = planRecordUpdate('party', stored, fields, opening !== null || !isSameGroup)
    return { ...plan, opening, groupName }
  }
}

async function writePlans(
  context: ServiceContext,
  change: ChangeWriter,
  plans: readonly PartyPlan[],
): Promise<void> {
  const groupNames = plans.flatMap(({ groupName }) => groupName ?? [])
  const groupIdsByName = await writeMissingGroups(context, change, groupNames)
  const openings: OpeningBalanceInput[] = []
  for (const plan of plans) {
    const partyId = writeRecordPlan(context, change, 'party', plan)
    if (plan.groupName) {
      const groupId = groupIdsByName.get(normalizeName(plan.groupName))!
      change.updateRecord('party', partyId, { groupId })
    }
    if (plan.opening) openings.push({ ...plan.opening, partyId })
  }
  await writeOpeningBalances(context, change, openings)
}

/** Returns group ids by normalised name. */
async function writeMissingGroups(
  context: ServiceContext,
  change: ChangeWriter,
  names: readonly string[],
): Promise<Map<string, string>> {
  const groups = await change.transaction
    .select({ id: partyGroups.id, name: partyGroups.name })
    .from(partyGroups)
    .where(and(eq(partyGroups.businessId, context.businessId), isNull(partyGroups.deletedAt)))
  const idsByName = new Map(groups.map(({ id, name }) => [normalizeName(name), id]))
  for (const name of names) {
    if (idsByName.has(normalizeName(name))) continue
    const groupId = context.generateId()
    change.createRecord('party_group', groupId, { name, deletedAt: null })
    idsByName.set(normalizeName(name), groupId)
  }
  return idsByName
}
