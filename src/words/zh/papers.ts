import { translation } from '../catalogue';

export const papers = translation('zh', 'papers', {
  letterhead: {
    heading: '信头与条款',
    hint: '这些内容会印在报价单和最终账单上，均为选填。',
    contactHint: '例如电话、邮箱和网址。',
    termsHint: '例如定金、最终人数和取消政策。每行为一段。',
    wrongId: '每家酒店只有一个信头，其 ID 为 {{id}}。',
  },
  logo: {
    choose: '选择标志',
    replace: '更换标志',
    remove: '移除标志',
    hint: 'PNG、JPEG 或 SVG，最大 5 MB',
    tooLarge: '“{{name}}”超过 {{most}} MB，请选择较小的文件。',
    unreadable: '无法将“{{name}}”读取为图片，请选择 PNG、JPEG 或 SVG 文件。',
    damaged: '信头标志无法打印。管理员可在酒店设置中更换。',
    notPicture: '请以不超过 {{most}} 个字符的 data URL 发送 PNG 或 JPEG。',
    picture: '图片',
  },
  quote: {
    preparedFor: '谨呈',
    dated: '报价日期',
    guests: '宾客人数',
    guestCount_other: '{{count}} 位宾客',
    decideBy: '请于此日前确认',
    included: '已包含',
    behind: '{{venues, and}}已有其他活动排在您之前，我们暂时无法保证场地。',
    closed: '{{venues, and}}在您的活动期间暂停使用，我们暂时无法保证场地。',
    ifFree: '须待场地空出',
  },
  signing: {
    heading: '确认签署',
    client: '客户',
    hotel: '酒店',
    line: '日期及签名',
  },
});
