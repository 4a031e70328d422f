import { translation } from '../catalogue';

export const orders = translation('zh', 'orders', {
  daySheet: {
    title: '每日活动表',
    day: '日',
    week: '周',
  },
  shareFailed: '无法分享 PDF。',
});
