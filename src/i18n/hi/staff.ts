import type * as en from '../en'

export const staff: typeof en.staff = {}
