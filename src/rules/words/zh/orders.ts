import { translation } from '../catalogue';

export const orders = translation('zh', 'orders', {});
