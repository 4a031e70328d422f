import { computed, inject, type Signal } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { auditTime, map } from 'rxjs';
import type { Notice } from '../../rules/notices/notice';
import { Hotel } from '../data/hotel';

const SETTLING_MS = 200;

/** The notices a moment after each change, so that going through every event holds up no screen that a save leads to. */
export function settledNotices(): Signal<readonly Notice[]> {
  const hotel = inject(Hotel);
  const changes = toObservable(computed(() => [hotel.view(), hotel.today()]));
  return toSignal(changes.pipe(auditTime(SETTLING_MS), map(hotel.notices)), { initialValue: hotel.notices() });
}
