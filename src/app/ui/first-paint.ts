import { afterNextRender, type Signal, signal } from '@angular/core';
import { afterPaint } from './after-paint';

/** Turns true once a component has been on screen, so that it can draw a screenful first. Call it while constructing. */
export function hasBeenPainted(): Signal<boolean> {
  const painted = signal(false);
  afterNextRender(() => afterPaint(() => painted.set(true)));
  return painted;
}
