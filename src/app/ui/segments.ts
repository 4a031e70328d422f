import { ChangeDetectionStrategy, Component, computed, inject, input, model } from '@angular/core';
import { IonSegment } from '@ionic/angular/ion-segment';
import { IonSegmentButton } from '@ionic/angular/ion-segment-button';
import type { Words } from '../../words/message';
import { Language } from '../data/language';

/** One choice out of a few, which may be values of any type. Give it an `aria-label` or `aria-labelledby`. */
@Component({
  selector: 'app-segments',
  imports: [IonSegment, IonSegmentButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'group' },
  template: `
    <ion-segment
      mode="md"
      [swipeGesture]="false"
      [selectOnFocus]="true"
      [value]="chosen()"
      (ionChange)="choose($event.detail.value)"
    >
      @for (choice of choices(); track choice.value) {
        <ion-segment-button mode="md" [value]="$index">{{ words.say(choice.label) }}</ion-segment-button>
      }
    </ion-segment>
  `,
  styles: `
    :host {
      display: block;
    }
  `,
})
export class Segments<Value> {
  protected readonly words = inject(Language);
  readonly choices = input.required<readonly { value: Value; label: Words }[]>();
  readonly value = model.required<Value>();

  protected readonly chosen = computed(() => this.choices().findIndex(({ value }) => value === this.value()));

  protected choose(index: unknown): void {
    const choice = this.choices()[Number(index)];
    if (choice) this.value.set(choice.value);
  }
}
