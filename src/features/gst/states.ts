import stateCodes from './state-codes.json'

export type GstState = (typeof stateCodes)[number]

/** Codes 96 and 99 have no local tax: they are not places in India. */
export const INDIAN_STATES = stateCodes.filter((state) => state.localTax !== null)

export const SELECTABLE_STATES = INDIAN_STATES.filter((state) => !state.isRetired)

export function findState(stateCode: string): GstState | undefined {
  return INDIAN_STATES.find((state) => state.code === stateCode)
}

export function getStateName(stateCode: string): string {
  return findState(stateCode)?.name ?? stateCode
}

/** `27` → `Maharashtra (27)` */
export function formatState(stateCode: string): string {
  return `${getStateName(stateCode)} (${stateCode})`
}

export function getLocalTaxName(stateCode: string): 'SGST' | 'UTGST' {
  return findState(stateCode)?.localTax === 'UTGST' ? 'UTGST' : 'SGST'
}
