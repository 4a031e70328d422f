import { translation } from '../catalogue';

export const orders = translation('de', 'orders', {
  daySheet: {
    title: 'Tagesübersicht',
    day: 'Tag',
    week: 'Woche',
  },
  shareFailed: 'Das PDF konnte nicht geteilt werden.',
});
