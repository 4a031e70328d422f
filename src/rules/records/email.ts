/** Apart from the field rules, because launch needs it and must not load zod. */
export const normalEmail = (typed: string): string => typed.trim().toLowerCase();
