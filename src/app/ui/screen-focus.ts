import { afterPaint } from './after-paint';

/**
 * Gives the focus to each new screen's heading, and on Back to the control that it was left by. Ionic can do this too,
 * but it lays the screen out an extra time for it, before the first frame.
 */
export function keepFocusOnScreen(): void {
  const leftBy = new WeakMap<Element, HTMLElement>();
  const onScreens = (type: string, act: (screen: Element) => void) =>
    document.addEventListener(type, ({ target }) => act(target as Element), { capture: true });

  onScreens('ionViewWillLeave', (screen) => {
    const focused = document.activeElement;
    // Ionic's buttons hold the focus inside them.
    if (focused && screen.contains(focused))
      leftBy.set(screen, (focused.shadowRoot?.activeElement ?? focused) as HTMLElement);
  });
  onScreens('ionViewDidEnter', (screen) =>
    afterPaint(() => {
      const headings = screen.querySelectorAll('h1');
      // A control that has gone, or a hidden tab's heading, takes no focus.
      for (const candidate of [leftBy.get(screen), ...headings]) {
        if (!screen.contains(document.activeElement)) candidate?.focus({ preventScroll: true });
      }
    }),
  );
}
