export const parties = {}
