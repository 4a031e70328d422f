import { translation } from '../catalogue';

export const forms = translation('de', 'forms', {});
