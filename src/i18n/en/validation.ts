export const validation = {
  required: 'This is required.',
  tooLong: 'Use at most {{maxLength}} characters.',
  positive: 'Enter more than zero.',
  negative: 'This cannot be below zero.',
  phone: 'Enter a 10-digit phone number.',
  email: 'Enter an email like you@example.com.',
  amount: {
    invalid: 'Enter an amount like 1,200.50.',
    tooLarge: 'An amount cannot exceed ₹1,000 crore.',
  },
  quantity: {
    invalid: 'Enter a quantity with up to 3 decimals.',
    tooLarge: 'A quantity cannot exceed 100 crore.',
  },
  percent: {
    invalid: 'Enter a percentage like 12.5.',
    tooLarge: 'This cannot exceed 100%.',
  },
  days: {
    invalid: 'Enter a whole number of days.',
    tooLarge: 'This cannot exceed 3,650 days.',
  },
}
