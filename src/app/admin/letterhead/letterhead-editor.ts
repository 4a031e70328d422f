import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { Disclosure } from '../../booking/disclosure';
import { Language } from '../../data/language';
import { Attempt } from '../../ui/attempt';
import { FieldInput } from '../../ui/field-input';
import type { LetterheadDraft } from './letterhead-draft';
import { smallLogo } from './small-logo';

@Component({
  selector: 'app-letterhead-editor',
  imports: [IonButton, Disclosure, FieldInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    @let form = draft().form;
    <app-disclosure #more [label]="words.t('papers.letterhead.heading')" [fields]="draft().fields" />
    @if (more.open()) {
      <p class="muted">{{ words.t('papers.letterhead.hint') }}</p>
      <input #picker type="file" accept="image/png,image/jpeg,image/svg+xml" hidden (change)="pick(picker)" />
      @let logo = form.logo.typed();
      @if (logo) {
        <img [src]="logo" [alt]="words.t('terms.field.logo')" />
      }
      <div class="cluster">
        <ion-button fill="outline" (click)="picker.click()">
          {{ words.t(logo ? 'papers.logo.replace' : 'papers.logo.choose') }}
        </ion-button>
        @if (logo) {
          <ion-button fill="clear" (click)="form.logo.control.setValue('')">
            {{ words.t('papers.logo.remove') }}
          </ion-button>
        } @else {
          <span class="muted">{{ words.t('papers.logo.hint') }}</span>
        }
      </div>
      @if (picking.problem(); as problem) {
        <p class="message danger" role="alert">{{ words.say(problem) }}</p>
      }
      <app-field kind="note" [label]="words.t('terms.field.address')" [field]="form.address" />
      <app-field
        [label]="words.t('terms.field.contactLine')"
        [hint]="words.t('papers.letterhead.contactHint')"
        [field]="form.contactLine"
      />
      <app-field
        kind="note"
        [label]="words.t('terms.field.terms')"
        [hint]="words.t('papers.letterhead.termsHint')"
        [field]="form.terms"
      />
    }
  `,
  styles: `
    img {
      width: 100%;
      height: 7rem;
      padding: 0.75rem;
      border: 1px solid var(--hairline);
      object-fit: contain;
      /* The paper that it prints on, in the dark scheme too. */
      background: #fff;
    }
  `,
})
export class LetterheadEditor {
  readonly draft = input.required<LetterheadDraft>();
  protected readonly words = inject(Language);
  protected readonly picking = new Attempt();

  protected async pick(picker: HTMLInputElement): Promise<void> {
    const file = picker.files?.[0];
    // Otherwise the same file could not be picked again.
    picker.value = '';
    if (file) await this.picking.run(async () => this.draft().form.logo.control.setValue(await smallLogo(file)));
  }
}
