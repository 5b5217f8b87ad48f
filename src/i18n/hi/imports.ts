import type * as en from '../en'

export const imports: typeof en.imports = {}
