import { translation } from '../catalogue';

export const calendar = translation('zh', 'calendar', {
  heading: '日历链接',
  about: '在 Outlook、Google 日历或 Apple 日历中查看酒店的场次，范围为过去一个月至未来一年。链接不含价格和备注。',
  slow: '日历每隔几小时才会刷新，最新情况请以本应用为准。',
  shows: '新链接显示',
  scope: {
    mine: '我的活动',
    all: '全部活动',
  },
  on: {
    mine: '您的链接已开启，显示您自己的活动。',
    all: '您的链接已开启，显示全部活动。',
    definite: '您的链接已开启，显示已确定的场次。',
  },
  create: '创建链接',
  secret: '请立即复制此地址：它只显示一次。任何拥有该地址的人都能查看日历。',
  howTo:
    '在 Outlook 中，粘贴到“添加日历 › 从 Web 订阅”。在 Google 日历中，粘贴到“其他日历 › 通过网址添加”，这要求本服务器可从互联网访问。',
  copy: '复制地址',
  copied: '地址已复制。',
  notCopied: '无法复制地址。请选中后手动复制。',
  subscribe: '在日历应用中打开',
  replace: '更换链接',
  replaceAsk: '更换链接？',
  off: '关闭',
  offAsk: '关闭链接？',
  ends: '使用当前地址的日历将不再更新。',
  titled: '{{status}}：{{title}}',
});
