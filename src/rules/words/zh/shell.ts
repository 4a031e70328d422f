import { translation } from '../catalogue';

export const shell = translation('zh', 'shell', {});
