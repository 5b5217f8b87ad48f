import type * as en from '../en'

export const images: typeof en.images = {}
