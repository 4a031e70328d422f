import { afterRenderEffect, ChangeDetectionStrategy, Component, ElementRef, inject, input, model } from '@angular/core';
import { IonSearchbar } from '@ionic/angular/ion-searchbar';
import { closeSharp } from 'ionicons/icons';
import { Language } from '../data/language';
import { NativeInput } from './native-input';

/** Ionic's search bar names its input and its clear button in English alone, so this renames both. */
@Component({
  selector: 'app-search-box',
  imports: [IonSearchbar, NativeInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'input' },
  template: `
    <ion-searchbar
      mode="ios"
      [clearIcon]="clearIcon"
      [placeholder]="hint() ?? label()"
      [value]="query()"
      [appNativeInput]="{ 'aria-label': label(), dir: 'auto' }"
      (ionInput)="query.set($event.detail.value ?? '')"
      (keydown.enter)="$event.preventDefault()"
    />
  `,
  styles: `
    :host {
      display: flex;
    }
    ion-searchbar {
      --background: none;
      --clear-button-color: var(--ink);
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
    :host ::ng-deep ion-searchbar input:not(:placeholder-shown) {
      padding-inline: 1.875rem var(--target) !important;
    }
    :host ::ng-deep ion-searchbar button {
      width: var(--target);
    }
  `,
})
export class SearchBox {
  readonly label = input.required<string>();
  /** Shown while it is empty, in place of the label. */
  readonly hint = input<string>();
  readonly query = model.required<string>();

  private readonly words = inject(Language);
  protected readonly clearIcon = closeSharp;

  constructor() {
    const { nativeElement: host } = inject<ElementRef<HTMLElement>>(ElementRef);
    // The button shows only beside a query, by when Ionic has made it.
    afterRenderEffect(() => {
      if (this.query()) host.querySelector('button')?.setAttribute('aria-label', this.words.t('terms.button.clear'));
    });
  }
}
