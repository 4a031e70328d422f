import { open, rename, rm, stat } from 'node:fs/promises';

const STEP_BYTES = 16e6;

/** Freeing a gigabyte at once holds up every write to that disk, saves too, so a large file is cut down in steps. */
export async function deleteGently(file: string): Promise<void> {
  const { size, nlink } = await stat(file);
  // Cutting it down would spoil a hard link that someone has made.
  if (size <= STEP_BYTES || nlink > 1) return rm(file);
  const remains = `${file}.partial`;
  await rename(file, remains);
  const handle = await open(remains, 'r+');
  try {
    for (let left = size - STEP_BYTES; left > 0; left -= STEP_BYTES) {
      await handle.truncate(left);
      await handle.sync();
    }
  } finally {
    await handle.close();
  }
  await rm(remains);
}
