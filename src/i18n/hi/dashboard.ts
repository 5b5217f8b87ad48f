import type * as en from '../en'

export const dashboard: typeof en.dashboard = {}
