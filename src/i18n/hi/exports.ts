import type * as en from '../en'

export const exports: typeof en.exports = {}
