import { translation } from '../catalogue';

export const forms = translation('zh', 'forms', {});
