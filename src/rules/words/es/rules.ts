import { translation } from '../catalogue';

export const rules = translation('es', 'rules', {});
