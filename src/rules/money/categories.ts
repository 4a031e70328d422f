// The kinds of revenue, each with rates of its own.
export const MENU_CATEGORIES = ['food', 'beverage'] as const;
export const CATEGORIES = ['rental', ...MENU_CATEGORIES, 'other'] as const;
export type Category = (typeof CATEGORIES)[number];
