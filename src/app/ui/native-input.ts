import { afterNextRender, Directive, effect, ElementRef, inject, input } from '@angular/core';

/** Keeps attributes on the input inside one of Ionic's, which passes few of them on, and those only once. */
@Directive({ selector: '[appNativeInput]' })
export class NativeInput {
  readonly appNativeInput = input.required<Record<string, string | null>>();
  /** One outside Ionic's element, which can wrap as Ionic's own cannot. A binding would cost each form a second pass. */
  readonly outerLabel = input<HTMLLabelElement>();

  private readonly ionic = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;

  constructor() {
    effect(() => this.apply());
    // Ionic makes the input once it is on the page. Before that, as on a loading screen, getInputElement() gives nothing.
    const observer = new MutationObserver(() => this.apply());
    afterNextRender(() => {
      this.apply();
      observer.observe(this.ionic, { childList: true });
    });
  }

  private apply(): void {
    const attributes = this.appNativeInput();
    const native = this.ionic.querySelector('input, textarea');
    if (!native) return;
    this.outerLabel()?.setAttribute('for', native.id);
    for (const [name, value] of Object.entries(attributes)) {
      if (value === null) native.removeAttribute(name);
      else native.setAttribute(name, value);
    }
  }
}
