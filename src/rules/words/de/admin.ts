import { translation } from '../catalogue';

export const admin = translation('de', 'admin', {});
