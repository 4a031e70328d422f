import { translation } from '../catalogue';

export const events = translation('es', 'events', {});
