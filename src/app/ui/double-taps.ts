// The second tap of a double tap lands on whatever has taken the first one's place: the next row's Remove, or the
// next screen's Submit. It is dropped if that control was not there, with those words, at the first tap.

export const DOUBLE_TAP = { withinMs: 1000, withinPx: 30 };

const CONTROLS = 'a, button, label, canvas, ion-button, ion-segment-button, ion-tab-button, ion-backdrop';

interface Tap {
  click: MouseEvent;
  /** The controls that were within a finger's reach, each with its words. */
  offered: Map<Element, string | null>;
}

function controlsAround({ clientX, clientY }: MouseEvent, tapped: Element): Element[] {
  const reach = DOUBLE_TAP.withinPx;
  const { left, right, top, bottom } = tapped.getBoundingClientRect();
  return [-reach, reach]
    .flatMap((offset) => [
      { x: clientX + offset, y: clientY },
      { x: clientX, y: clientY + offset },
    ])
    .filter(({ x, y }) => x < left || x > right || y < top || y > bottom)
    .flatMap(({ x, y }) => document.elementFromPoint(x, y)?.closest(CONTROLS) ?? []);
}

const follows = (first: MouseEvent, second: MouseEvent): boolean =>
  second.timeStamp - first.timeStamp < DOUBLE_TAP.withinMs &&
  Math.hypot(second.clientX - first.clientX, second.clientY - first.clientY) <= DOUBLE_TAP.withinPx;

export function dropDoubleTaps(): void {
  let last: Tap | undefined;

  function judge(click: MouseEvent): void {
    const control = (click.target as Element).closest(CONTROLS);
    // A click from the keyboard has no count.
    if (!control || click.detail === 0) return;
    if (last && follows(last.click, click) && last.offered.get(control) !== control.textContent) {
      click.preventDefault();
      click.stopPropagation();
    } else {
      last = {
        click,
        offered: new Map([control, ...controlsAround(click, control)].map((near) => [near, near.textContent])),
      };
    }
  }

  document.addEventListener('click', judge, { capture: true });
  // Whoever types or scrolls between two taps means the second.
  for (const type of ['keydown', 'wheel', 'pointercancel'])
    document.addEventListener(type, () => (last = undefined), { capture: true, passive: true });
}
