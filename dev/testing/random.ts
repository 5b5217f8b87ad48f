export interface Random {
  /** Uniform in [0, 1). */
  drawFraction(): number
  /** Both bounds are inclusive. */
  drawInteger(minimum: number, maximum: number): number
  drawBoolean(probability: number): boolean
  pickOne<Value>(values: readonly Value[]): Value
}

const MODULUS = 2 ** 31 - 1
const MULTIPLIER = 48_271
const WARM_UP_DRAW_COUNT = 8

/** The Park–Miller generator. The same `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1

  function drawFraction(): number {
    state = (state * MULTIPLIER) % MODULUS
    return (state - 1) / (MODULUS - 1)
  }
  function drawInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(drawFraction() * (maximum - minimum + 1))
  }

  // Neighbouring seeds start with nearly equal values.
  for (let count = 0; count < WARM_UP_DRAW_COUNT; count++) drawFraction()
  return {
    drawFraction,
    drawInteger,
    drawBoolean: (probability) => drawFraction() < probability,
    pickOne: (values) => values[drawInteger(0, values.length - 1)]!,
  }
}
