import { translation } from '../catalogue';

export const sales = translation('zh', 'sales', {
  followUp: {
    heading: '跟进',
    add: '安排跟进',
    on: '{{date, day}}跟进',
    hint: '当天会提醒负责人。不会打印。',
    tomorrow: '明天',
    inAWeek: '一周后',
    afterEvent: '届时活动已结束，此跟进只显示在活动中，不会提醒任何人。',
    done: '跟进已完成，并保留在历史记录中。',
    markDone: '完成',
    next: '安排下一次',
    noNext: '暂不安排',
    title: '“{{name}}”的跟进',
  },
  lost: {
    why: '原因（可选）',
    unsaid: '未说明',
    note: '备注（可选）',
    unprinted: '这两项都不会打印。',
    reason: '原因',
  },
  client: {
    suggestions: '以往客户',
    events_other: '{{count}} 个活动',
    none: '此活动没有客户名称。',
    completed: '已结束',
    definite: '已确定，待举办',
    option: '预留和暂定',
    closed: '已取消和已流失',
  },
  handOver: {
    label_other: '将其 {{count}} 个未结活动移交给',
    nobody: '暂不移交',
    hint: '即尚未结束或仍有应付款项的活动。在有人接手之前，其提醒不会发给任何人。',
    loading: '活动仍在加载。加载完成后可在此移交。',
    title: '将“{{name}}”移交给{{owner}}',
  },
});
