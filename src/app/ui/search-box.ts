import { ChangeDetectionStrategy, Component, inject, input, model } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonIcon } from '@ionic/angular/ion-icon';
import { IonSearchbar } from '@ionic/angular/ion-searchbar';
import { closeSharp } from 'ionicons/icons';
import { Language } from '../data/language';
import { NativeInput } from './native-input';

/** Ionic's search bar names its input and its clear button in English alone, so this brings its own of both. */
@Component({
  selector: 'app-search-box',
  imports: [IonButton, IonIcon, IonSearchbar, NativeInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'input' },
  template: `
    <ion-searchbar
      #bar
      mode="ios"
      showClearButton="never"
      [placeholder]="hint() ?? label()"
      [value]="query()"
      [appNativeInput]="{ 'aria-label': label(), dir: 'auto' }"
      (ionInput)="query.set($event.detail.value ?? '')"
      (keydown.enter)="$event.preventDefault()"
    />
    @if (query()) {
      <ion-button
        fill="clear"
        [attr.aria-label]="words.t('terms.button.clear')"
        (click)="query.set(''); bar.setFocus()"
      >
        <ion-icon slot="icon-only" aria-hidden="true" [icon]="clearIcon" />
      </ion-button>
    }
  `,
  styles: `
    :host {
      display: flex;
    }
    ion-searchbar {
      --background: none;
      --color: var(--ink);
      --icon-color: var(--muted);
      --placeholder-color: var(--muted);
      --placeholder-opacity: 1;
      min-width: 0;
      min-height: 0;
      padding: 0 0.25rem;
    }
    :host ::ng-deep ion-searchbar input {
      min-height: var(--target);
      font-size: inherit;
      text-overflow: ellipsis;
    }
  `,
})
export class SearchBox {
  readonly label = input.required<string>();
  /** Shown while it is empty, in place of the label. */
  readonly hint = input<string>();
  readonly query = model.required<string>();

  protected readonly words = inject(Language);
  protected readonly clearIcon = closeSharp;
}
