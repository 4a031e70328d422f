import type { Workbook } from '../../sheets/export/workbook';

/** Thousands of events take seconds and much memory to write. A worker leaves the screen alive, and gives it all back. */
export function writeInWorker(workbook: Workbook): Promise<Blob> {
  const worker = new Worker(new URL('./xlsx.worker', import.meta.url), { type: 'module' });
  return new Promise<Blob>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<Blob>) => resolve(data);
    worker.onerror = ({ message }) => reject(new Error(message));
    worker.postMessage(workbook);
  }).finally(() => worker.terminate());
}
