import { Directive, ElementRef, inject } from '@angular/core';

/** Drops the second click of a double tap, which would land on whatever has taken the first one's place. */
@Directive({ selector: '[appOneTap]' })
export class OneTap {
  constructor() {
    const dropRepeat = (event: MouseEvent) => event.detail > 1 && event.stopPropagation();
    inject<ElementRef<HTMLElement>>(ElementRef).nativeElement.addEventListener('click', dropRepeat, { capture: true });
  }
}
