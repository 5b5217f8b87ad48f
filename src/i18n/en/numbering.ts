export const numbering = {
  title: 'Bill numbers',
  sections: {
    sales: 'Sales',
    purchase: 'Purchases',
  },
  example: 'Example',
  prefix: 'Prefix',
  startNumber: 'Start number',
  startHint: 'The start number is for {{fiscalYear}}. Each April, numbers begin again at 1.',
  raiseTitle: 'Start from {{number}}?',
  raiseMessage: 'Unused numbers below it are skipped. You cannot lower it again this year.',
  raiseConfirm: 'Start here',
  saved: 'Bill numbers saved',
  errors: {
    prefixTooLong: 'Use at most {{maxLength}} characters. GST allows only 16 in a bill number.',
    prefixCharacters: 'Use only the letters A to Z and digits.',
    prefixStart: 'Start with a letter other than X.',
    prefixTaken: 'Another store or bill type has used this prefix.',
    startInvalid: 'Enter a whole number, like 451.',
    startBelowMinimum: 'Enter {{minimum}} or more. The start can only go up.',
    startLowered: 'Another phone has already set a higher start.',
    numberTooLong:
      'GST allows only 16 characters in a bill number. Use a shorter prefix or a lower start.',
  },
}
