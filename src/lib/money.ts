/** Money is integer paise, a quantity is integer thousandths, a percentage is basis points. */
export const PAISE_PER_RUPEE = 100
export const MILLI_PER_UNIT = 1000
export const BPS_PER_WHOLE = 10_000

/** ₹1,000 crore. */
export const MAX_AMOUNT_PAISE = 1e12
/** 100 crore units. */
export const MAX_QUANTITY_MILLI = 1e12

/** Returns the product of integer `factors` ÷ positive `divisor`, rounded half away from zero. */
export function divideProduct(factors: readonly number[], divisor: number): number {
  const product = factors.reduce((result, factor) => result * BigInt(factor), 1n)
  const half = product < 0n ? -BigInt(divisor) : BigInt(divisor)
  return Number((2n * product + half) / (2n * BigInt(divisor)))
}

export function multiplyByQuantity(ratePaise: number, quantityMilli: number): number {
  return divideProduct([ratePaise, quantityMilli], MILLI_PER_UNIT)
}

/** Splits `total` in proportion to `weights` by largest remainder, ties to the lowest index. */
export function apportionAmount(total: number, weights: readonly number[]): number[] {
  const weightSum = weights.reduce((result, weight) => result + BigInt(weight), 0n)
  if (total === 0 || weightSum === 0n) return weights.map(() => 0)

  const shares = weights.map((weight, index) => {
    const product = BigInt(total) * BigInt(weight)
    return { index, amount: Number(product / weightSum), remainder: product % weightSum }
  })
  const unassigned = shares.reduce((result, share) => result - share.amount, total)
  const ranked = [...shares].sort((a, b) => Number(b.remainder - a.remainder) || a.index - b.index)
  for (const share of ranked.slice(0, unassigned)) share.amount += 1
  return shares.map((share) => share.amount)
}
