import { translation } from '../catalogue';

export const orders = translation('es', 'orders', {
  daySheet: {
    title: 'Hoja del día',
    day: 'Día',
    week: 'Semana',
  },
  shareFailed: 'No se pudo compartir el PDF.',
});
