export const gstReports = {}
