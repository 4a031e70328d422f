import { translation } from '../catalogue';

export const admin = translation('de', 'admin', {
  export: {
    busy: 'Export läuft…',
    failed: 'Die Tabelle konnte nicht exportiert werden. Versuchen Sie es erneut.',
  },
});
