/** A balance is stored signed, positive when the party owes. Screens name its side instead. */
import type { PartyType } from '@/db/schema'

export const BALANCE_SIDES = ['toCollect', 'toPay'] as const
export type BalanceSide = (typeof BALANCE_SIDES)[number]

export function getBalanceSign(side: BalanceSide): 1 | -1 {
  return side === 'toCollect' ? 1 : -1
}

/** A zero balance is on the party's usual side. */
export function getBalanceSide(balancePaise: number, partyType: PartyType): BalanceSide {
  if (balancePaise === 0) return getUsualSide(partyType)
  return balancePaise > 0 ? 'toCollect' : 'toPay'
}

/** The side that a party's bills add to. For type `both`, `balancePaise` decides. */
export function getUsualSide(partyType: PartyType, balancePaise = 0): BalanceSide {
  return partyType === 'supplier' || (partyType === 'both' && balancePaise < 0)
    ? 'toPay'
    : 'toCollect'
}
