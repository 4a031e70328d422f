import { translation } from '../catalogue';

export const events = translation('de', 'events', {});
