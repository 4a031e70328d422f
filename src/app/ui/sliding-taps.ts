/** Marks a screen that is sliding away, so that the styles can let the other one take taps. */
export function markLeavingScreens(): void {
  for (const type of ['ionViewWillLeave', 'ionViewWillEnter'])
    document.addEventListener(
      type,
      ({ target }) => (target as Element).classList.toggle('leaving', type === 'ionViewWillLeave'),
      { capture: true },
    );
}
