import { isNotNull, isNull } from 'drizzle-orm'
import { groupBy, sortBy, sumBy } from 'es-toolkit'

import { openingBalances, parties, partyBalances, type Party, type Store } from '@/db/schema'
import { isOneOf } from '@/db/sql-helpers'
import type { ServiceContext } from '@/features/businesses/service-context'
import { formatState } from '@/features/gst/states'
import { PARTY_COLUMNS } from '@/features/imports/party-columns'
import { loadRecords } from '@/features/sync/record-repository'
import { translate } from '@/i18n/translate'
import { PAISE_PER_RUPEE } from '@/lib/money'

import { createColumn, createStoreColumns, type ColumnLabel } from './importable-columns'
import type { ExportColumn, NamesById } from './record-columns'
import { listRecordIds, type SheetSource } from './sheet-source'

/** `amountPaise` is positive when the party owes the business. */
interface StoreBalance {
  storeId: string
  amountPaise: number
}

interface PartyRow extends Party {
  openings: StoreBalance[]
  balances: StoreBalance[]
}

export async function loadPartySheets(
  context: ServiceContext,
  stores: readonly Store[],
  namesById: NamesById,
): Promise<Record<'active' | 'deleted', SheetSource<PartyRow>>> {
  const source = {
    columns: listPartyColumns(stores, namesById),
    loadRows: (partyIds: string[]) => loadPartyRows(context, partyIds),
  }
  const activeIds = await listRecordIds(context, 'party', isNull(parties.deletedAt))
  const deletedIds = await listRecordIds(context, 'party', isNotNull(parties.deletedAt))
  return {
    active: { ...source, nameKey: 'exports.sheets.parties', recordIds: activeIds },
    deleted: { ...source, nameKey: 'exports.sheets.deletedParties', recordIds: deletedIds },
  }
}

async function loadPartyRows(
  { reportDatabase }: ServiceContext,
  partyIds: readonly string[],
): Promise<PartyRow[]> {
  const openings = await reportDatabase
    .select()
    .from(openingBalances)
    .where(isOneOf(openingBalances.partyId, partyIds))
  const { partyId, storeId, balancePaise } = partyBalances
  const balances = await reportDatabase
    .select({ partyId, storeId, amountPaise: balancePaise })
    .from(partyBalances)
    .where(isOneOf(partyId, partyIds))
  const openingsByPartyId = groupBy(openings, (opening) => opening.partyId)
  const balancesByPartyId = groupBy(balances, (balance) => balance.partyId)
  return sortBy(await loadRecords(reportDatabase, 'party', partyIds), ['id']).map((party) => ({
    ...party,
    openings: openingsByPartyId[party.id] ?? [],
    balances: balancesByPartyId[party.id] ?? [],
  }))
}

function listPartyColumns(
  stores: readonly Store[],
  namesById: NamesById,
): ExportColumn<PartyRow>[] {
  const createFieldColumn = (
    field: 'name' | 'phone' | 'gstin' | 'address' | 'email' | 'creditDays' | 'id',
  ): ExportColumn<PartyRow> => createColumn(PARTY_COLUMNS[field], (party) => party[field])
  const createBalanceColumns = (
    label: ColumnLabel,
    source: 'openings' | 'balances',
    sign: 1 | -1,
  ): ExportColumn<PartyRow>[] =>
    createStoreColumns(label, stores, (party, storeId) => {
      const balances = party[source].filter((balance) => balance.storeId === storeId)
      return Math.max(0, sign * sumBy(balances, (balance) => balance.amountPaise)) / PAISE_PER_RUPEE
    })

  return [
    createFieldColumn('name'),
    createColumn(PARTY_COLUMNS.type, (party) => translate(`parties.type.${party.type}`)),
    createFieldColumn('phone'),
    ...createBalanceColumns(PARTY_COLUMNS.receivablePaise, 'openings', 1),
    ...createBalanceColumns(PARTY_COLUMNS.payablePaise, 'openings', -1),
    ...createBalanceColumns({ labelKey: 'exports.toCollectNow', format: 'money' }, 'balances', 1),
    ...createBalanceColumns({ labelKey: 'exports.toPayNow', format: 'money' }, 'balances', -1),
    createFieldColumn('gstin'),
    createColumn(PARTY_COLUMNS.stateCode, ({ stateCode }) => stateCode && formatState(stateCode)),
    createFieldColumn('address'),
    createFieldColumn('email'),
    createColumn(PARTY_COLUMNS.groupName, ({ groupId }) => namesById.get(groupId ?? '') ?? null),
    createFieldColumn('creditDays'),
    createFieldColumn('id'),
  ]
}
