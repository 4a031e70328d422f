import { translation } from '../catalogue';

export const diary = translation('de', 'diary', {});
