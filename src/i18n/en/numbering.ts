export const numbering = {}
