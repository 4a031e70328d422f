import { translation } from '../catalogue';

export const orders = translation('de', 'orders', {});
