import { Injectable, signal } from '@angular/core';

const OFFSET_KEY = 'banquet.clockOffset';
const TICK_MS = 30_000;
/** A smaller difference is as likely to be the reply's time on the way. */
const NOTICEABLE_MS = 10_000;

/** The device's clock, corrected by its last known offset from the server's. */
@Injectable({ providedIn: 'root' })
export class Clock {
  private offset = Number(localStorage.getItem(OFFSET_KEY));
  readonly now = (): Date => new Date(Date.now() + this.offset);
  /** The time, to half a minute, for what is shown. */
  readonly ticks = signal(this.now());

  constructor() {
    const tick = () => this.ticks.set(this.now());
    setInterval(tick, TICK_MS);
    // Timers stand still while a phone sleeps.
    document.addEventListener('visibilitychange', tick);
    addEventListener('focus', tick);
  }

  setByServer(serverTime: string): void {
    const offset = Date.parse(serverTime) - Date.now();
    if (!(Math.abs(offset - this.offset) > NOTICEABLE_MS)) return;
    this.offset = offset;
    this.ticks.set(this.now());
    localStorage.setItem(OFFSET_KEY, String(offset));
  }
}
