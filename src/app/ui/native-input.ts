import { Directive, effect, ElementRef, inject, input } from '@angular/core';

type IonicInput = Pick<HTMLIonInputElement | HTMLIonTextareaElement, 'getInputElement'>;

/** Keeps attributes on the input inside one of Ionic's, which passes few of them on, and those only once. */
@Directive({ selector: '[appNativeInput]' })
export class NativeInput {
  readonly appNativeInput = input.required<Record<string, string | null>>();
  /** A label outside Ionic's element, which can wrap as Ionic's own cannot. */
  readonly labelledBy = input<HTMLLabelElement>();

  constructor() {
    const ionic = inject<ElementRef<IonicInput>>(ElementRef).nativeElement;
    effect(() => {
      const [attributes, label] = [this.appNativeInput(), this.labelledBy()];
      void ionic.getInputElement().then((native) => {
        if (label) label.htmlFor = native.id;
        for (const [name, value] of Object.entries(attributes)) {
          if (value === null) native.removeAttribute(name);
          else native.setAttribute(name, value);
        }
      });
    });
  }
}
