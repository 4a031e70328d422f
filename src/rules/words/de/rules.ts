import { translation } from '../catalogue';

export const rules = translation('de', 'rules', {});
