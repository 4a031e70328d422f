import { translation } from '../catalogue';

export const admin = translation('zh', 'admin', {
  export: {
    busy: '正在导出…',
    failed: '无法导出表格，请重试。',
  },
});
