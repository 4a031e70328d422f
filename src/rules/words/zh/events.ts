import { translation } from '../catalogue';

export const events = translation('zh', 'events', {});
