import { Subject } from 'rxjs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { keepInSync } from './sync-schedule';

function schedule(run, visible = () => true) {
  vi.useFakeTimers({ now: 0 });
  const [seconds, wakeUps] = [[], new Subject<void>()];
  const timedRun = () => run(seconds.push(Date.now() / 1000));
  const running = keepInSync({ run: timedRun, wakeUps, visible, failed: () => undefined }).subscribe();
  onTestFinished(() => {
    running.unsubscribe();
    vi.useRealTimers();
  });
  return { seconds, wakeUps };
}

test('failures back off to 30 seconds, and polling every 5 resumes after a success', async () => {
  const { seconds } = schedule((count) =>
    count <= 7 || count === 9 ? Promise.reject(new Error('offline')) : Promise.resolve(),
  );
  await vi.advanceTimersByTimeAsync(103_000);
  expect(seconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91, 96, 97, 102]);
});

test('a hidden app does not poll, but a wake-up runs at once', async () => {
  const { seconds, wakeUps } = schedule(
    () => Promise.resolve(),
    () => false,
  );
  await vi.advanceTimersByTimeAsync(60_000);
  wakeUps.next();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(seconds).toEqual([0, 60]);
});

test('wake-ups during a run cause one more run after it, never one beside it', async () => {
  const { seconds, wakeUps } = schedule(() => new Promise((resolve) => setTimeout(resolve, 2000)));
  wakeUps.next();
  wakeUps.next();
  await vi.advanceTimersByTimeAsync(8000);
  expect(seconds).toEqual([0, 2]);
});
