import { translation } from '../catalogue';

export const admin = translation('es', 'admin', {});
