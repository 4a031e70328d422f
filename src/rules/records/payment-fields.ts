import * as z from 'zod/mini';
import { PART_OF_EVENT } from './booking-fields';
import * as is from './field-rules';

export const PAYMENT_FIELDS = {
  ...PART_OF_EVENT,
  /** Negative for a refund. */
  amount: { rule: is.signedAmount, kind: 'money' },
  dueDate: { rule: is.orNull(is.date), kind: 'date' },
  receivedDate: { rule: is.orNull(is.date), kind: 'date' },
  reference: { rule: is.orEmpty(is.shortText), kind: 'text' },
} as const;

/** The payment as the author of a change saw it. */
export const PAYMENT_SEEN = z.optional(
  z.object({
    amount: is.string,
    dueDate: z.nullable(is.string),
    receivedDate: z.nullable(is.string),
    reference: is.string,
  }),
);
