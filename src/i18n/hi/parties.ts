import type * as en from '../en'

export const parties: typeof en.parties = {}
