import type { StockMovement } from '@/db/schema'
import { divideProduct, multiplyByQuantity } from '@/lib/money'

export type StockBalance = Pick<StockMovement, 'balanceQuantityMilli' | 'balanceValuePaise'>
type Valuation = Pick<StockMovement, 'valuePaise' | 'costStatus'>
export type MovementCost = StockBalance & Valuation & Pick<StockMovement, 'revaluationPaise'>
type MovementInput = Pick<StockMovement, 'status' | 'quantityMilli' | 'statedValuePaise'>

/** Values `movement` against the preceding `balance` of the same item and store. */
export function calculateMovementCost(
  balance: StockBalance,
  movement: MovementInput,
  purchasePricePaise: number | null,
): MovementCost {
  const { balanceQuantityMilli, balanceValuePaise } = balance
  if (movement.status !== 'live') {
    return {
      balanceQuantityMilli,
      balanceValuePaise,
      valuePaise: 0,
      revaluationPaise: 0,
      costStatus: 'actual',
    }
  }
  const valuation = calculateValuation(balance, movement, purchasePricePaise)
  const closingValuePaise = calculateClosingValue(
    balance,
    movement.quantityMilli,
    valuation.valuePaise,
  )
  return {
    ...valuation,
    balanceQuantityMilli: balanceQuantityMilli + movement.quantityMilli,
    balanceValuePaise: closingValuePaise,
    revaluationPaise: closingValuePaise - balanceValuePaise - valuation.valuePaise,
  }
}

function calculateValuation(
  { balanceQuantityMilli: onHandMilli, balanceValuePaise }: StockBalance,
  { quantityMilli, statedValuePaise }: MovementInput,
  purchasePricePaise: number | null,
): Valuation {
  if (statedValuePaise !== null) return { valuePaise: statedValuePaise, costStatus: 'actual' }

  const hasAverage = onHandMilli > 0 && balanceValuePaise > 0
  if (!hasAverage) {
    return purchasePricePaise
      ? {
          valuePaise: multiplyByQuantity(purchasePricePaise, quantityMilli),
          costStatus: 'estimated',
        }
      : { valuePaise: 0, costStatus: 'missing' }
  }

  const averageValuePaise = divideProduct([balanceValuePaise, quantityMilli], onHandMilli)
  const shortfallMilli = -(onHandMilli + quantityMilli)
  if (shortfallMilli <= 0) return { valuePaise: averageValuePaise, costStatus: 'actual' }
  const valuePaise = purchasePricePaise
    ? -balanceValuePaise - multiplyByQuantity(purchasePricePaise, shortfallMilli)
    : averageValuePaise
  return { valuePaise, costStatus: 'estimated' }
}

/** The plain sum, except where that would leave an average that no purchase ever had. */
function calculateClosingValue(
  { balanceQuantityMilli: onHandMilli, balanceValuePaise }: StockBalance,
  quantityMilli: number,
  valuePaise: number,
): number {
  const closingMilli = onHandMilli + quantityMilli
  const sumPaise = balanceValuePaise + valuePaise
  const hadNoAverage = onHandMilli <= 0 || balanceValuePaise <= 0
  const isReceipt = quantityMilli > 0
  const takesMovementCost =
    (isReceipt && hadNoAverage) || Math.sign(sumPaise) !== Math.sign(closingMilli)
  return takesMovementCost
    ? divideProduct([Math.abs(valuePaise), closingMilli], Math.abs(quantityMilli))
    : sumPaise
}
