import { writeXlsx } from 'hucre/xlsx';
import type { Workbook } from '../../sheets/export/workbook';

const type = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

addEventListener('message', ({ data }: MessageEvent<Workbook>) => {
  // A rejection would not reach the page, but a reported error does.
  writeXlsx(data).then((bytes) => postMessage(new Blob([bytes as Uint8Array<ArrayBuffer>], { type })), reportError);
});
