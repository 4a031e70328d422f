import { translation } from '../catalogue';

export const sheets = translation('es', 'sheets', {});
