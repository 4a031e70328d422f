import { ChangeDetectionStrategy, Component, input, inject } from '@angular/core';
import { Language } from '../data/language';

@Component({
  selector: 'app-not-held',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'empty' },
  template: `
    <h2>{{ words.t(kind() === 'event' ? 'shell.notHeld.event' : 'shell.notHeld.order') }}</h2>
    <p>{{ words.t('shell.notHeld.why') }}</p>
  `,
})
export class NotHeld {
  protected readonly words = inject(Language);
  readonly kind = input.required<'event' | 'order'>();
}
