import { Directive, effect, ElementRef, inject, input, output } from '@angular/core';

/** Marks the end of a list that grows as it is scrolled. */
@Directive({ selector: '[appWhenSeen]' })
export class WhenSeen {
  /** How many rows there are above. It looks again whenever that changes, because it may still be in sight. */
  readonly appWhenSeen = input.required<number>();
  readonly seen = output();

  constructor() {
    const element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    effect((onCleanup) => {
      this.appWhenSeen();
      const observer = new IntersectionObserver(
        (entries) => entries.some((entry) => entry.isIntersecting) && this.seen.emit(),
      );
      observer.observe(element);
      onCleanup(() => observer.disconnect());
    });
  }
}
