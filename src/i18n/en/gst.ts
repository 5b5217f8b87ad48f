export const gst = {
  gstin: 'GSTIN',
  state: 'State',
  taxRate: 'GST rate',
  otherRates: 'Other',
  confirmTitle: 'Is this GSTIN right?',
  confirmSave: 'Save anyway',
  confirmEdit: 'Check again',
  gstinProblem: {
    length: 'A GSTIN has 15 characters. This one has {{length}}.',
    format: 'A GSTIN looks like 27ABCDE1234F1Z5.',
    state_code: 'The first two digits are not a state code.',
    check_digit:
      'Its last character does not match the rest, which usually means a typing mistake.',
    entity_number: 'Its 13th character is 0, which is unusual.',
    retired_state_code: 'Its state code is no longer in use.',
  },
}
