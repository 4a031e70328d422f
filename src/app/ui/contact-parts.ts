interface ContactPart {
  text: string;
  href?: string;
}

const EMAIL = String.raw`[\w.+'%-]{1,64}@[a-z\d-]+(?:\.[a-z\d-]+)+`;
/** Looked for first, so that its digits are no part of a number. */
const DATE = String.raw`\b(?:\d{4}[-./]\d\d?[-./]\d\d?|\d\d?[-./]\d\d?[-./]\d{4})(?![-./]?\d)`;
/** Not the tail of a reference, nor a part of an amount or a time. */
const PHONE = String.raw`(?<![a-z\d]-?|\d[.,])(?:\+|\(\+?)?\d(?:(?:[ .-]| ?[/()] ?)?\d){6,14}(?!\d|[,:]\d)`;
const CONTACT = new RegExp(`(?<email>${EMAIL})|${DATE}|(?<phone>${PHONE})`, 'gi');
const AMOUNT_OR_SPAN = /^(\d+\.\d\d|[1-9]\d{0,2}(\.\d{3})+|20\d\d ?[-/] ?20\d\d|\d\d?\.\d\d-\d\d?\.\d\d)$/;

function hrefOf({ email, phone }: Record<string, string | undefined>): string | undefined {
  if (email) return `mailto:${email.replaceAll('%', '%25')}`;
  if (!phone || AMOUNT_OR_SPAN.test(phone)) return undefined;
  // "+44 (0)20" is dialled without its zero.
  return `tel:${phone.replace(/^(\+\d+ ?)\(0\)/, '$1').replace(/[^+\d]/g, '')}`;
}

/** A note in pieces, of which the phone numbers and emails have an address. */
export function contactParts(note: string): ContactPart[] {
  const parts: ContactPart[] = [];
  let end = 0;
  for (const { 0: text, index, groups = {} } of note.matchAll(CONTACT)) {
    const href = hrefOf(groups);
    if (!href) continue;
    parts.push({ text: note.slice(end, index) }, { text, href });
    end = index + text.length;
  }
  return [...parts, { text: note.slice(end) }].filter(({ text }) => text !== '');
}
