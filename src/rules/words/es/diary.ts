import { translation } from '../catalogue';

export const diary = translation('es', 'diary', {});
