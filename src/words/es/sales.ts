import { translation } from '../catalogue';

export const sales = translation('es', 'sales', {
  followUp: {
    heading: 'Seguimiento',
  },
});
