export const errors = {
  offlineTitle: 'You are offline',
  loadTitle: 'This did not load',
  unexpected: 'Something went wrong. Please try again.',
  offline: 'This needs internet. Check your connection and try again.',
  timeout: 'The connection is too slow. Please try again.',
  server: 'Tarazu cannot be reached right now. Please try again shortly.',
  rateLimited: 'Too many tries. Please wait a while and try again.',
  forbidden: 'Your role does not allow this. Ask the owner.',
  notFound: 'This record is no longer available.',
  booksLocked: 'The books are locked up to {{date}}.',
  storageFull: 'This was not saved because the phone is full. Free some space and try again.',
  noNumbers: 'Connect to the internet once to get bill numbers for this phone.',
}
