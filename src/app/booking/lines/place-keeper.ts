import { afterNextRender, inject, Injector } from '@angular/core';

/** New lines appear above the catalogue, and would push what was tapped from under the finger. */
export function placeKeeper(): (element: Element) => void {
  const injector = inject(Injector);
  return (element) => {
    const { top } = element.getBoundingClientRect();
    afterNextRender(
      // Ionic draws the new line's controls just after Angular has, and before the frame is painted.
      () =>
        requestAnimationFrame(
          () => void element.closest('ion-content')?.scrollByPoint(0, element.getBoundingClientRect().top - top, 0),
        ),
      { injector },
    );
  };
}
