import { translation } from '../catalogue';

export const orders = translation('es', 'orders', {});
