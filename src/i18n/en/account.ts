export const account = {
  title: 'Account',
  name: 'Your name',
  changeName: 'Change name',
  nameSaved: 'Name saved',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'You will need internet to sign in again.',
  signOutUnsynced_one:
    '{{count}} change has not synced. It stays on this phone only, until you sign in here again.',
  signOutUnsynced_other:
    '{{count}} changes have not synced. They stay on this phone only, until you sign in here again.',
  delete: 'Delete account',
  deleteKeyword: 'DELETE',
  deleteMessage: 'You will be signed out everywhere, and your data on this phone will be erased.',
  deleteOwned: '{{names}} will be deleted too, for you and your staff.',
  deleteJoined: 'The bills you made for {{names}} stay there, with your name.',
  deleteUnsynced_one: '{{count}} change for someone else’s business has not synced. Sync it first.',
  deleteUnsynced_other:
    '{{count}} changes for someone else’s business have not synced. Sync them first.',
}
