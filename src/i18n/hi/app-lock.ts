import type * as en from '../en'

export const appLock: typeof en.appLock = {}
