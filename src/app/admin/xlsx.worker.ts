import writeXlsxFile from 'write-excel-file/universal';
import type { Workbook } from '../../sheets/export/workbook';

addEventListener('message', ({ data }: MessageEvent<Workbook>) => {
  // A rejection would not reach the page, but a reported error does.
  writeXlsxFile(data)
    .toBlob()
    .then((blob) => postMessage(blob), reportError);
});
