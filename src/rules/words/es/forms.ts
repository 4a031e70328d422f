import { translation } from '../catalogue';

export const forms = translation('es', 'forms', {});
