import { translation } from '../catalogue';

export const ranks = translation('zh', 'ranks', {
  place: {
    first: '第一顺位',
    second: '第二顺位',
    third: '第三顺位',
    fourth: '第四顺位',
    fifth: '第五顺位',
    sixth: '第六顺位',
  },
  laterPlace: '第 {{place}} 顺位',
  ranked: '{{rank}}：{{rivals, and}}。',
  rival: '“{{event}}”（{{status}}）',
  ahead_other: '{{events, and}}优先使用 {{venue}}（{{when, span}}）',
  behind_other: '{{events, and}}排在本活动之后等候 {{venue}}（{{when, span}}）',
  waiting: '{{rivals, and}}。',
  ifHeld: '如现在预留：{{rank}}',
  legend: '#1 #2 保留顺位',
  jump: {
    header_other: '前面还有 {{count}} 个保留',
    message: '{{options, and}}。设为已确定后，场地归本活动使用，其他保留不会被自动释放。',
    until: '“{{event}}”（{{owner}}，保留期限 {{date, date}}）',
    undated: '“{{event}}”（{{owner}}，无保留期限）',
    held_other: '{{events, and}}保留了 {{venue}}（{{when, span}}）',
    confirm: '仍设为已确定',
    decline: '暂不',
  },
  notice: {
    queued: '“{{rival}}”现排在“{{name}}”之后等候 {{venue}}（{{when, span}}）。',
    taken: '“{{name}}”已无法使用 {{venue}}（{{when, span}}）：“{{rival}}”已确定。',
    closed: '“{{name}}”已无法使用 {{venue}}（{{when, span}}）：场地已关闭。',
    first: '“{{name}}”现为 {{venue}}（{{when, span}}）的第一顺位。',
  },
});
