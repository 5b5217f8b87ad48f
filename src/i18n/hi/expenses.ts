import type * as en from '../en'

export const expenses: typeof en.expenses = {}
