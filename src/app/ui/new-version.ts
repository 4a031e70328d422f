import { inject, Injectable, signal } from '@angular/core';
import { SwUpdate } from '@angular/service-worker';
import { filter, merge } from 'rxjs';

const CHECK_EVERY_MS = 3_600_000;

/** Tells when a newer app has been downloaded. Loading it is left to the user, who may be typing. */
@Injectable({ providedIn: 'root' })
export class NewVersion {
  readonly ready = signal(false);

  constructor() {
    const updates = inject(SwUpdate);
    if (!updates.isEnabled) return;
    merge(updates.versionUpdates.pipe(filter(({ type }) => type === 'VERSION_READY')), updates.unrecoverable).subscribe(
      () => this.ready.set(true),
    );
    // A kitchen's tablet stays open for weeks. A check that fails for want of a connection is simply made again.
    setInterval(() => void updates.checkForUpdate().catch(() => false), CHECK_EVERY_MS);
  }

  load(): void {
    location.reload();
  }
}
