import { Directory, Filesystem } from '@capacitor/filesystem';
import { Share } from '@capacitor/share';
import { inNativeShell } from './shell';

/** Opens the share sheet where there is one, and downloads the file where there is none or the browser refuses it. */
export async function shareFile(file: File): Promise<void> {
  try {
    if (inNativeShell()) await shareNatively(file);
    // Capacitor's Share drops files on the web.
    else if ('canShare' in navigator && navigator.canShare({ files: [file] })) await navigator.share({ files: [file] });
    else download(file);
  } catch (error) {
    // Closing the share sheet is reported as an error.
    if (error instanceof Error && (error.name === 'AbortError' || /cancel/i.test(error.message))) return;
    if (inNativeShell()) throw error;
    download(file);
  }
}

/** The receiving app may read a file long after the sheet has closed, so each stays until the next share or launch. */
export async function deleteSharedFiles(): Promise<void> {
  const { files } = await Filesystem.readdir({ path: '', directory: Directory.Cache });
  // One that cannot be deleted now is tried again the next time.
  await Promise.allSettled(
    files
      .filter(({ name }) => /\.(pdf|xlsx)$/.test(name))
      .map(({ name }) => Filesystem.deleteFile({ path: name, directory: Directory.Cache })),
  );
}

async function shareNatively(file: File): Promise<void> {
  await deleteSharedFiles();
  const data = btoa(Array.from(new Uint8Array(await file.arrayBuffer()), (byte) => String.fromCharCode(byte)).join(''));
  const { uri } = await Filesystem.writeFile({ path: file.name, data, directory: Directory.Cache });
  await Share.share({ title: file.name, files: [uri] });
}

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
