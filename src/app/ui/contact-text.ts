import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { contactParts } from './contact-parts';

@Component({
  selector: 'app-contact-text',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @for (part of parts(); track $index) {
      @if (part.href) {
        <a dir="ltr" [href]="part.href" [textContent]="part.text"></a>
      } @else {
        <span [textContent]="part.text"></span>
      }
    }
  `,
  styles: `
    a {
      display: inline-block;
      min-height: var(--target);
      margin-block: -0.6875rem -0.0625rem;
      padding-block: 0.6875rem;
      color: inherit;
    }
    a:active {
      background: var(--pressed);
    }
  `,
})
export class ContactText {
  readonly text = input.required<string>();

  protected readonly parts = computed(() => contactParts(this.text()));
}
