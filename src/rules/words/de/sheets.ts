import { translation } from '../catalogue';

export const sheets = translation('de', 'sheets', {});
