import type * as en from '../en'

export const gstReports: typeof en.gstReports = {}
