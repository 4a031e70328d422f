export const payments = {
  refused: {
    noDate: 'A payment needs a due date, a received date or both.',
    zero: 'A payment cannot be zero. Remove it instead.',
    changed: 'Someone has changed this payment meanwhile. It now reads: {{payment}}. Check it, and try again.',
    removed: 'Someone has removed this payment meanwhile. Add it again if it still stands.',
    tooMany: 'An event holds at most {{most}} payments, counting those that were removed.',
  },
} as const;
