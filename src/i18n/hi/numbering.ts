import type * as en from '../en'

export const numbering: typeof en.numbering = {}
