import { translation } from '../catalogue';

export const notices = translation('es', 'notices', {});
