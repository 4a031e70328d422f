/** Runs work once the present frame is on screen, so that the user sees that first. */
export function afterPaint(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work));
}
