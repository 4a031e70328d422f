import { translation } from '../catalogue';

export const shell = translation('es', 'shell', {});
