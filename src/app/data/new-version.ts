import { inject, Injectable, signal } from '@angular/core';
import { SwUpdate } from '@angular/service-worker';
import { filter, merge } from 'rxjs';
import { inNativeShell } from '../device/shell';
import { Typing } from './typing';

const CHECK_EVERY_MS = 3_600_000;
const RELOADED_KEY = 'banquet.reloadedAt';
/** If a reload brought no newer app, another one at once would not either. */
const LEAST_MS_BETWEEN_RELOADS = 60_000;
const MS_TO_READ_WHY = 2000;

/** Tells when a newer app has been downloaded, and loads it unasked only when this one can no longer sync. */
@Injectable({ providedIn: 'root' })
export class NewVersion {
  private readonly updates = inject(SwUpdate);
  private readonly typing = inject(Typing);
  readonly ready = signal(false);
  /** The server, or the device's database, is of a later release. */
  readonly needed = signal(false);

  constructor() {
    if (!this.updates.isEnabled) return;
    const { versionUpdates, unrecoverable } = this.updates;
    merge(versionUpdates.pipe(filter(({ type }) => type === 'VERSION_READY')), unrecoverable).subscribe(() =>
      this.ready.set(true),
    );
    // A kitchen's tablet stays open for weeks.
    setInterval(() => this.check(), CHECK_EVERY_MS);
  }

  require(): void {
    if (this.needed()) return;
    this.needed.set(true);
    if (!inNativeShell()) setInterval(() => this.loadWhenIdle(), MS_TO_READ_WHY);
  }

  private loadWhenIdle(): void {
    // With no worker to answer it, a reload fetches the server's own version.
    if (!this.updates.isEnabled || !navigator.serviceWorker.controller) this.ready.set(true);
    if (!this.ready()) return this.check();
    if (
      this.typing.inProgress() ||
      Date.now() - Number(sessionStorage.getItem(RELOADED_KEY)) < LEAST_MS_BETWEEN_RELOADS
    )
      return;
    sessionStorage.setItem(RELOADED_KEY, String(Date.now()));
    location.reload();
  }

  /** A check that fails for want of a connection is simply made again later. */
  private check(): void {
    void this.updates.checkForUpdate().catch(() => false);
  }
}
