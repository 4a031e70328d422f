import { translation } from '../catalogue';

export const notices = translation('de', 'notices', {});
