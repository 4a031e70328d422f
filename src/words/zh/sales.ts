import { translation } from '../catalogue';

export const sales = translation('zh', 'sales', {
  followUp: {
    heading: '跟进',
  },
});
