/** Turns the columns of a party row into a party's fields and opening balance. */
import { pick } from 'es-toolkit'

import type { PartyType } from '@/db/schema'
import { getGstinStateCode } from '@/features/gst/gstin'
import { getBalanceSign } from '@/features/parties/balance-side'
import type { PartyFields } from '@/features/parties/party-service'
import { RuleError } from '@/lib/rule-error'

import { normalizeLabel } from './columns'
import type { ImportDefaults } from './importer'
import type { PartyValues } from './party-columns'

const LEDGER_GROUP_TYPES = new Map<string, PartyType>([
  ['sundrydebtors', 'customer'],
  ['sundrycreditors', 'supplier'],
])

/** Tally has no type column: two of its ledger groups stand for it. */
export function applyLedgerGroup(values: PartyValues): PartyValues {
  const type = LEDGER_GROUP_TYPES.get(normalizeLabel(values.groupName ?? ''))
  return type ? { type, ...values, groupName: undefined } : values
}

/** Vyapar lists customers and suppliers together, so a party that is owed money can be either. */
export function chooseType(values: PartyValues, { partyType }: ImportDefaults): PartyType {
  return partyType === 'customer' && values.payablePaise ? 'both' : partyType
}

/** Lays a row over `base`. What the row lacks keeps its value from `base`. */
export function mergePartyFields(
  base: Omit<PartyFields, 'name'>,
  values: PartyValues,
): PartyFields {
  const fields = {
    ...base,
    ...pick(values, [
      'name',
      'type',
      'phone',
      'email',
      'gstin',
      'stateCode',
      'address',
      'creditDays',
    ]),
  }
  return { ...fields, stateCode: fields.gstin ? getGstinStateCode(fields.gstin) : fields.stateCode }
}

/** Positive when the party owes the business; null when the row states no balance. */
export function resolveBalance(values: PartyValues, partyType: PartyType): number | null {
  const { receivablePaise, payablePaise, balance } = values
  if (receivablePaise !== undefined || payablePaise !== undefined) {
    return (receivablePaise ?? 0) - (payablePaise ?? 0)
  }
  if (!balance) return null
  if (balance.amountPaise === 0) return 0

  const side = balance.side ?? values.balanceSide
  if (side) return getBalanceSign(side) * Math.abs(balance.amountPaise)
  if (partyType === 'customer') return balance.amountPaise
  if (partyType === 'supplier' && balance.amountPaise > 0) return -balance.amountPaise
  throw new RuleError('imports.faults.unknownSide')
}
