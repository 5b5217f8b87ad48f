export const documents = {
  errors: {
    overpaid: 'The payments add up to more than the bill.',
    partyRequired: 'Choose a party to leave an amount unpaid.',
    noLines: 'Add at least one item.',
    tooManyLines: 'A bill can have at most {{limit}} items.',
    tooManyCharges: 'A bill can have at most {{limit}} charges.',
    zeroQuantity: 'Every item needs a quantity above zero.',
    discountTooLarge: 'The discount is more than the items add up to.',
    negativeTotal: 'The total cannot be below zero.',
    cancelled: 'A cancelled bill cannot be changed.',
    fiscalYearChanged: 'The date must stay in the year {{fiscalYear}} of this bill’s number.',
  },
}
