export const payments = {
  errors: {
    walkInPayment: 'This payment belongs to a walk-in bill. Edit or cancel the bill instead.',
    allocationsExceedPayment: 'The bills add up to more than this payment.',
    allocationExceedsBalance: 'Only {{amount}} is left on this bill.',
  },
}
