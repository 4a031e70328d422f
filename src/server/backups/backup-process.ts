import { execFile } from 'node:child_process';
import { open } from 'node:fs/promises';
import { dirname } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { partialOf } from '../database/any-release';

const FLUSH_EVERY_MS = 50;

/** A save waits for the disk, and would wait for the whole copy if that went to the disk all at once at its end. */
async function keepFlushed(file: string, running: () => boolean): Promise<void> {
  while (running()) {
    await setTimeout(FLUSH_EVERY_MS);
    // It is not there before the copy begins, or once it has its name. The command reports a disk's errors.
    await open(file, 'r+')
      .then((handle) => handle.datasync().finally(() => handle.close()))
      .catch(() => undefined);
  }
}

/** Runs `banquet backup` in a process of its own, because copying and checking take SQLite many seconds. */
export async function backUpBeside(cli: string, database: string, to: string, signal: AbortSignal): Promise<void> {
  let running = true;
  const flushing = keepFlushed(partialOf(to), () => running);
  try {
    await promisify(execFile)(process.execPath, [cli, 'backup', '--data', dirname(database), '--to', to], { signal });
  } finally {
    running = false;
    await flushing;
  }
}
