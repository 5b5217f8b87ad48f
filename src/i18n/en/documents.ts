export const documents = {
  linkProblem: {
    sourceMissing: 'The bill that this was made from is missing.',
    sourceCancelled: '{{number}} has been cancelled.',
    overConverted: 'More was billed or delivered than {{number}} has.',
    overReturned: 'More was returned than {{number}} has.',
  },
  errors: {
    overpaid: 'The payments add up to more than the bill.',
    partyRequired: 'Choose a party to leave an amount unpaid.',
    advanceExceeded: 'This party has only {{amount}} in advance.',
    noLines: 'Add at least one item.',
    tooManyLines: 'A bill can have at most {{limit}} items.',
    tooManyCharges: 'A bill can have at most {{limit}} charges.',
    zeroQuantity: 'Every item needs a quantity above zero.',
    discountTooLarge: 'The discount is more than the items add up to.',
    negativeTotal: 'The total cannot be below zero.',
    cancelled: 'A cancelled bill cannot be changed.',
    fiscalYearChanged: 'The date must stay in the year {{fiscalYear}} of this bill’s number.',
    cannotLink: 'This kind of bill cannot be made from {{number}}.',
    partyDiffers: 'The party must be the same as on {{number}}.',
    lineNotInSource: '{{item}} is not on {{number}}.',
    quantityExceeded: 'Only {{quantity}} of {{item}} is left on {{number}}.',
    lineAmountExceeded: 'Only {{amount}} of {{item}} is left on {{number}}.',
    amountExceeded: 'Only {{amount}} of {{number}} is left to return.',
    dateBeforeSource: 'The date cannot be before {{date}}, the date of {{number}}.',
    cancelLinkedFirst: '{{number}} was made from this bill. Cancel it first.',
    nothingLeft: {
      conversion: 'Nothing is pending on {{number}}.',
      return: 'Everything on {{number}} has been returned.',
    },
    lockedBy: {
      conversion:
        '{{number}} was made from this bill. Cancel it before changing the party or those items.',
      return:
        '{{number}} returns part of this bill. Cancel it before changing the party, date, tax, discount or those items.',
    },
  },
}
