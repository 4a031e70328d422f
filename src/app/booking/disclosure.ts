import { ChangeDetectionStrategy, Component, computed, ElementRef, inject, input, linkedSignal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chevronDownSharp, chevronUpSharp } from 'ionicons/icons';
import type { Words } from '../../words/message';
import { Language } from '../data/language';
import { afterPaint } from '../ui/after-paint';
import type { AnyField } from '../ui/field';
import { anyProblem } from './draft-list';

/** The button for fields that most bookings leave alone. Its owner draws them while `open()`. */
@Component({
  selector: 'app-disclosure',
  imports: [IonIcon, IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-button fill="clear" [attr.aria-expanded]="open()" (click)="toggle()">
      {{ words.say(label()) }}
      <ion-icon slot="end" aria-hidden="true" [icon]="open() ? icons.chevronUpSharp : icons.chevronDownSharp" />
    </ion-button>
  `,
  styles: `
    /* Room for the first field that it opens. */
    :host {
      scroll-margin-bottom: 6rem;
    }
    ion-button[fill] {
      --padding-start: 0;
      text-align: start;
    }
    ion-icon {
      color: var(--muted);
      font-size: 1rem;
    }
  `,
})
export class Disclosure {
  readonly label = input.required<Words>();
  /** It stays open while one of these has a problem. */
  readonly fields = input.required<AnyField[]>();
  /** It opens by itself once there is a value to see. */
  readonly filled = input(false);

  protected readonly words = inject(Language);
  private readonly element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  protected readonly icons = { chevronDownSharp, chevronUpSharp };
  protected readonly faulty = computed(() => anyProblem(this.fields()));
  readonly open = linkedSignal<boolean[], boolean>({
    source: () => [this.filled(), this.faulty()],
    computation: (reasons, previous) => reasons.includes(true) || !!previous?.value,
  });

  protected toggle(): void {
    this.open.set(!this.open() || this.faulty());
    if (this.open()) afterPaint(() => this.element.scrollIntoView({ block: 'nearest' }));
  }
}
