import { translation } from '../catalogue';

export const admin = translation('zh', 'admin', {});
