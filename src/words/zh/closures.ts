import { translation } from '../catalogue';

export const closures = translation('zh', 'closures', {
  heading: '关闭时段',
  new: '关闭场地',
  add: '关闭若干天',
  stamp: '已关闭',
  choice: '已关闭',
  allDay: '全天',
  days: '{{from, date}} – {{until, date}}',
  clash: '{{venue}} 已关闭（{{about, dots}}）',
  warning: '{{venue}} 已关闭（{{about, dots}}），因此本活动无法确定。',
  refused: '{{venue}} 已有确定的活动，无法关闭：{{clashes, commas}}。请先移动这些活动，或另选日期。',
  sharedClash: '“{{event}}”（{{date, date}}）与 {{venue}} 的关闭时段',
  backwards: '最后一天不能早于第一天。',
  removed: '此关闭时段已被他人移除。如仍需要，请重新添加。',
  tooMany: '一家酒店最多 {{most}} 个关闭时段（含已移除的）。请修改旧时段的日期。',
  reasonHint: '显示在场地日历中，例如“装修”。',
  alsoCloses: '这也会占用 {{venues, and}}。',
  definites: '以下已确定的活动与之冲突。请先移动它们，或另选日期。',
  options: '以下预留会保留，但在场地关闭期间无法确定。',
  remove: {
    header: '移除此关闭时段？',
    message: '移除后，{{venue}} 在这些日期可再次预订。',
  },
});
