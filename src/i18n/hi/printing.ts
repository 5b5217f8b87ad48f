import type * as en from '../en'

export const printing: typeof en.printing = {}
