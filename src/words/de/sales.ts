import { translation } from '../catalogue';

export const sales = translation('de', 'sales', {
  followUp: {
    heading: 'Wiedervorlage',
  },
});
