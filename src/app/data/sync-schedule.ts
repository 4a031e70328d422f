import { defer, filter, type Observable, of, race, repeat, retry, Subject, take, takeUntil, tap, timer } from 'rxjs';

const POLL_MS = 5000;
const LONGEST_BACKOFF_MS = 30_000;

interface Schedule {
  run: () => Promise<void>;
  /** Each emission asks for a run now: a save, a reconnect, a resume. */
  wakeUps: Observable<unknown>;
  visible: () => boolean;
  failed: (error: unknown) => void;
}

/** Emits after each successful run. Runs never overlap, and a failed one is retried with backoff for ever. */
export function keepInSync({ run, wakeUps, visible, failed }: Schedule): Observable<void> {
  return defer(() => {
    let woken = false;
    const stopped = new Subject<void>();
    wakeUps.pipe(takeUntil(stopped)).subscribe(() => (woken = true));
    // A wake-up that came during a run may concern something that the run missed.
    const next = (due: Observable<unknown>) => (woken ? of(0) : race(wakeUps, due).pipe(take(1)));
    return defer(() => {
      woken = false;
      return run();
    }).pipe(
      tap({ error: failed }),
      retry({ delay: (_error, failures) => next(timer(Math.min(500 * 2 ** failures, LONGEST_BACKOFF_MS))) }),
      repeat({ delay: () => next(timer(POLL_MS, POLL_MS).pipe(filter(visible))) }),
      tap({ finalize: () => stopped.next() }),
    );
  });
}
