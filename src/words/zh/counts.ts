import { translation } from '../catalogue';

export const counts = translation('zh', 'counts', {
  heading: '人数确认',
  save: '“{{name}}”的人数',
  expected: '预计人数',
  expectedFigure: '预计 {{figure}} 人',
  guaranteedFigure: '保证 {{figure}} 人',
  setFigure: '备餐 {{figure}} 人',
  about: '保证人数即为该场次的人数，按人计价的项目随之变动。“备餐人数”不影响数量和价格。',
  due: '保证人数截止',
  dueOn: '保证人数截止于{{date, day}}',
  following: '随人数变动：{{lines, commas}}。',
  line: '{{quantity}} × {{item}}',
  notFollowing: '以下项目不随人数变动：',
  setTooLow: '{{name}}的备餐人数为 {{setFor}}，少于该场次的 {{pax}} 人。',
  revise: '保存并生成新版本',
  lower: {
    header: '降低保证人数？',
    message: '客户已承诺原人数，更改后将按新人数结算。{{changes, commas}}。',
    lowered: '{{name}}：{{was}} → {{is}}',
    cleared: '{{name}}：{{was}} → 无保证人数',
    confirm: '确认更改',
  },
  clear: {
    header: '保证人数是否仍然有效？',
    action: '清除保证人数',
    keep: '保留保证人数',
    hint: '人数及随之变动的项目将恢复为预计人数。',
  },
  overrides: '仍以保证人数 {{figure}} 为准，可在“人数确认”中更改。',
  overridesSome: '已有保证人数的场次仍以保证人数为准。',
  order: {
    needsRevision: '已下发的通知单有人数更新，各部门已能看到。仍需下发新版本。',
    caution: '人数更新：新版本稍后下发',
    earlier: '原人数',
    inTotals: '合计按已下发的通知单计算，未计入以下场次的新人数：{{functions, commas}}。',
  },
  property: {
    heading: '保证人数',
    daysHint: '按周一至周五计算，从已确定活动的首个场次往前推。留空则不设截止日。',
    oversetHint: '根据保证人数自动填写“备餐人数”，向上取整。',
  },
});
