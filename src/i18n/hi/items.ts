import type * as en from '../en'

export const items: typeof en.items = {}
