import type * as en from '../en'

export const stock: typeof en.stock = {}
