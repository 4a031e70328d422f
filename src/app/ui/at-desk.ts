import type { Signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { fromEvent, map } from 'rxjs';

/** Whether the window is as wide as the styles take a desk to be. Call it while a component is being constructed. */
export function atDesk(): Signal<boolean> {
  const desk = matchMedia('(min-width: 64rem)');
  return toSignal(fromEvent(desk, 'change').pipe(map(() => desk.matches)), { initialValue: desk.matches });
}
