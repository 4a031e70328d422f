import { translation } from '../catalogue';

export const bill = translation('zh', 'bill', {
  refused: {
    billed: '“{{name}}”已结账，不能更改。审批人或管理员可以重新开启。',
    status: '“{{name}}”只有在已确定或已取消时才能结账。',
    early: '“{{name}}”的最后一个场次开始后才能结账。',
    changed: '“{{name}}”在您查看账单后已有变动，未能结账。请核对账单后重新结账。',
    uncounted: '请填写{{items, and}}的实际消费数量。',
    belowZero: '{{category}}将为 {{amount, amount}}。任何类别都不能低于零。',
    createdReopened: '新账单不能是已重新开启的状态。',
    staysReplaced: '已被替换的账单不能恢复。请重新结账以生成新账单。',
    tooManyAdjustments: '一个活动最多可有 {{most}} 项调整。',
    tooManyBills: '一个活动最多可结账 {{most}} 次。',
  },
  history: {
    closed: '第 {{revision}} 版已结账，应付 {{payable, amount}}',
    reopened: '第 {{revision}} 版已重新开启',
  },
});
