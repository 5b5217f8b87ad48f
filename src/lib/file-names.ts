const MAX_TITLE_LENGTH = 70

/** `INV/26-27/0001` and `pdf` → `INV-26-27-0001.pdf` */
export function buildFileName(title: string, extension: string): string {
  const words = title.match(/[A-Za-z0-9\u0900-\u097f]+/g) ?? ['Tarazu']
  return `${words.join('-').slice(0, MAX_TITLE_LENGTH)}.${extension}`
}
