import { linkedSignal, type Signal } from '@angular/core';

/** What a save would do. It stands still once saving begins, or it would judge the save against its own result. */
export const previewUntil = <T>(saving: () => boolean, compute: () => T): Signal<T> =>
  linkedSignal<boolean, T>({
    source: saving,
    computation: (stands, previous) => (stands && previous ? previous.value : compute()),
  });
