import type * as en from '../en'

export const units: typeof en.units = {}
