export const contacts = {
  title: 'Import from contacts',
  search: 'Name or phone',
  selectAll: 'Select all',
  clearSelection: 'Select none',
  duplicateOf: {
    party: 'Saved as {{name}}',
    contact: 'Same as {{name}}',
  },
  duplicate: 'Duplicate',
  add: {
    customer_one: 'Add {{count}} customer',
    customer_other: 'Add {{count}} customers',
    supplier_one: 'Add {{count}} supplier',
    supplier_other: 'Add {{count}} suppliers',
  },
  added_one: '{{count}} party added',
  added_other: '{{count}} parties added',
  emptyTitle: 'No contacts to add',
  emptyMessage: 'No contact with an Indian phone number was found.',
  deniedTitle: 'Contacts access is off',
  deniedMessage:
    'Allow it in Settings to pick parties from your phone book. Only the names and numbers that you pick are saved.',
  limited: 'Tarazu can see only the contacts that you shared.',
  shareMore: 'Share more',
}
