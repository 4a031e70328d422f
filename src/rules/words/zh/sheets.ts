import { translation } from '../catalogue';

export const sheets = translation('zh', 'sheets', {});
