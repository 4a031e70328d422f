import { translation } from '../catalogue';

export const rules = translation('zh', 'rules', {});
