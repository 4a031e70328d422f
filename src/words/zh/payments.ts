import { translation } from '../catalogue';

export const payments = translation('zh', 'payments', {
  refused: {
    noDate: '款项须有到期日或收款日期，也可两者都有。',
    zero: '款项不能为零，请改为删除。',
    changed: '此款项已被他人修改，现为：{{payment}}。请核对后重试。',
    removed: '此款项已被他人删除。如仍有效，请重新添加。',
    tooMany: '一个活动最多有 {{most}} 笔款项（含已删除的）。',
  },
});
