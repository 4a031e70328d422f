import { expect, test } from 'vitest';
import { contactParts } from './contact-parts';

test.each([
  ['Anna, +49 171 234 5678, anna.roth@acme.example.', ['tel:+491712345678', 'mailto:anna.roth@acme.example']],
  ['(212) 555-0142 or 212.555.0143', ['tel:2125550142', 'tel:2125550143']],
  ['+44 (0)20 7946 0958\n030/123456-78', ['tel:+442079460958', 'tel:03012345678']],
  ['01.23.45.67.89, (+34) 912 345 678', ['tel:0123456789', 'tel:+34912345678']],
  ['电话13800138000，邮箱li@acme.example', ['tel:13800138000', 'mailto:li@acme.example']],
  ['Tel.0171 2345678 from 2027-03-20 18:00', ['tel:01712345678']],
  ['Met 20.03.2027, season 2027/2028, room 12, PO-1234567, 10.00-12.00', []],
  ['Budget 12,300.00, 112300.00, 1.200.000 or 1 200 000,00', []],
  ['javascript:alert(1) <b>x</b>', []],
])('%s', (note, addresses) => {
  const parts = contactParts(note);
  expect(parts.flatMap(({ href }) => href ?? [])).toEqual(addresses);
  expect(parts.map(({ text }) => text).join('')).toBe(note);
});
