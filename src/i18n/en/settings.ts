export const settings = {
  sections: {
    billing: 'Billing',
    books: 'Your books',
    phone: 'This phone',
  },
  noPrinter: 'No printer chosen',
  reminders: 'Payment reminders',
  remindersDetail: 'Messages and due-date alerts',
  notLocked: 'Not locked',
  exportDetail: 'A copy of all your records',
  theme: {
    title: 'Theme',
    light: 'Light',
    dark: 'Dark',
    system: 'System',
  },
  language: {
    title: 'Language',
    system: 'Phone’s language',
  },
  crash: {
    screen: {
      title: 'Something went wrong',
      message: 'Everything you saved is safe on this phone.',
      action: 'Go to Home',
    },
    startup: {
      title: 'Tarazu could not start',
      message:
        'Check that the phone has free space, or restart it. Do not uninstall Tarazu: work that has not synced would be lost.',
      action: 'Try again',
    },
  },
}
