import type { Membership, Party } from '@/db/schema'
import { translate } from '@/i18n/translate'
import { formatMoneyShort } from '@/lib/number-format'

import { getBalanceSide, getUsualSide } from './balance-side'
import type { PartySummary } from './party-repository'
import { getVisibleType } from './party-visibility'

type PartyBalance = Pick<PartySummary, 'party' | 'balancePaise'>

export function getPartyTypeLabel(membership: Membership, party: Party): string {
  if (party.deletedAt !== null) return translate('parties.deletedLabel')
  return translate(`parties.type.${getVisibleType(membership, party)}`)
}

/** A balance opposite to the side that the party's bills add to is an advance. */
export function getBalanceLabel(
  membership: Membership,
  { party, balancePaise }: PartyBalance,
): string {
  const side = getBalanceSide(balancePaise, party.type)
  const isAdvance = side !== getUsualSide(getVisibleType(membership, party), balancePaise)
  return translate(isAdvance ? 'parties.advance' : `common.${side}`)
}

/** `To collect ₹680` */
export function formatBalance(membership: Membership, balance: PartyBalance): string {
  return `${getBalanceLabel(membership, balance)} ${formatMoneyShort(Math.abs(balance.balancePaise))}`
}
