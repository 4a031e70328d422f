import { afterNextRender, inject, Injector } from '@angular/core';

/** New lines appear above the catalogue, and would push what was tapped from under the finger. */
export function placeKeeper(): (element: Element) => void {
  const injector = inject(Injector);
  return (element) => {
    const { top } = element.getBoundingClientRect();
    afterNextRender(() => element.closest('.content')?.scrollBy(0, element.getBoundingClientRect().top - top), {
      injector,
    });
  };
}
