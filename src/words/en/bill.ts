export const bill = {
  refused: {
    billed: '“{{name}}” is billed, so it cannot be changed. An approver or an admin can reopen it.',
    status: '“{{name}}” can be closed only if it is definite or cancelled.',
    early: '“{{name}}” can be closed once its last function has begun.',
    changed: '“{{name}}” has changed since you saw its bill, and was not closed. Check the bill, and close it again.',
    uncounted: 'Type the quantity that was consumed of {{items, and}}.',
    belowZero: '{{category}} would come to {{amount, amount}}. No category may end below zero.',
    createdReopened: 'A new bill cannot be reopened already.',
    staysReplaced: 'A replaced bill stays replaced. Close the event again for a new one.',
    tooManyAdjustments: 'An event can have at most {{most}} adjustments.',
    tooManyBills: 'An event can be closed at most {{most}} times.',
  },
  history: {
    closed: 'Revision {{revision}} closed, with {{payable, amount}} payable',
    reopened: 'Revision {{revision}} reopened',
  },
} as const;
