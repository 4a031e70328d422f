import { translation } from '../catalogue';

export const shell = translation('de', 'shell', {});
