// In CSV, an apostrophe keeps a spreadsheet from running text as a formula. Text that already starts with
// one gets another, so that taking one off always gives back what was written.

export const NEEDS_GUARD = /^'*[=+\-@\t\r]/;

export const unguarded = (text: string): string =>
  text.startsWith("'") && NEEDS_GUARD.test(text) ? text.slice(1) : text;
