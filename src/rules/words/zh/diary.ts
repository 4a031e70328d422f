import { translation } from '../catalogue';

export const diary = translation('zh', 'diary', {});
