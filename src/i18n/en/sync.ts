export const sync = {
  downloadingTitle: 'Getting your books',
  downloadingMessage: 'This happens once on each phone.',
  indicator: {
    synced: 'Synced',
    syncing: 'Syncing',
    offline: 'Offline',
    offlinePending: 'Offline · {{count}} to sync',
    failing: 'Retrying',
    rejected: '{{count}} not saved',
  },
}
