const SUFFIX_LENGTH = 6

/** A transfer is not a tax document, so its reference is the random end of its UUID. */
export function formatTransferNumber(entryId: string): string {
  return `TR-${entryId.slice(-SUFFIX_LENGTH).toUpperCase()}`
}
