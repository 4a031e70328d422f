import { translation } from '../catalogue';

export const notices = translation('zh', 'notices', {});
