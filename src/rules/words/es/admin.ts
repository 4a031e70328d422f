import { translation } from '../catalogue';

export const admin = translation('es', 'admin', {
  export: {
    busy: 'Exportando…',
    failed: 'No se pudo exportar la hoja de cálculo. Inténtelo de nuevo.',
  },
});
