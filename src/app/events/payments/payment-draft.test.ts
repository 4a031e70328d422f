import '@angular/compiler';
import { expect, test } from 'vitest';
import { speakerFor } from '../../../words/speaker';
import { PaymentDraft } from './payment-draft';

function draftOf({ amount = '', payable = 1_300_005n, currency = 'EUR', locale = 'en-GB' } = {}) {
  const given = { amount, dueDate: null, receivedDate: null, reference: '' };
  return new PaymentDraft(
    () => given,
    () => payable,
    speakerFor('en', locale, currency),
  );
}

test.each([
  ['5,000', '5000.00'],
  ['-0.05', '-0.05'],
  ['30%', '3900.02'],
  ['12,5 ％', '1625.01'],
  ['-100%', '-13000.05'],
  ['101%', undefined],
  ['0', undefined],
  ['0%', undefined],
  ['-', undefined],
])('of 13000.05 payable, %s is %s', (typed, amount) => {
  const draft = draftOf();
  draft.size.control.setValue(typed);
  expect(draft.amount()).toBe(amount);
});

test('a share is rounded to the currency’s smallest unit, and needs something payable', () => {
  const [yen, free] = [draftOf({ payable: 100_500n, currency: 'JPY' }), draftOf({ payable: 0n })];
  for (const draft of [yen, free]) draft.size.control.setValue('30%');
  expect([yen.amount(), free.size.problem().key]).toEqual(['302.00', 'payments.form.nothingPayable']);
});

test('a refund and a share can be entered with digits alone', () => {
  const draft = draftOf({ payable: 100_000n });
  draft.direction.control.setValue('refund');
  draft.size.control.setValue('30');
  expect(draft.amount()).toBe('-30.00');
  draft.toggleShare();
  expect(draft.amount()).toBe('-300.00');
  draft.size.control.setValue('-40');
  draft.direction.control.setValue('payment');
  expect([draft.size.typed(), draft.amount()]).toEqual(['40', '40.00']);
});

test('a stored refund opens unchanged in a locale with a minus of its own', () => {
  const draft = draftOf({ amount: '-1250.50', locale: 'sv-SE' });
  expect([draft.amount(), draft.fields().some((field) => field.changed())]).toEqual(['-1250.50', false]);
});
