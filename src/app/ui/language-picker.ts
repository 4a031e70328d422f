import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { type LanguageCode, LANGUAGES } from '../../words/languages';
import { Language } from '../data/language';

@Component({
  selector: 'app-language-picker',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="row">
      <label class="grow" for="language">{{ words.t('shell.language.label') }}</label>
      <select #picker id="language" class="input" (change)="choose(picker)">
        @for (language of languages; track language[0]) {
          <option [value]="language[0]" [lang]="language[0]" [selected]="language[0] === words.current()">
            {{ language[1] }}
          </option>
        }
      </select>
    </div>
    @if (failed()) {
      <p class="message danger" role="alert">{{ words.t('shell.language.failed') }}</p>
    }
  `,
  styles: `
    .row {
      flex-wrap: wrap;
    }
    .grow {
      flex-basis: 5rem;
    }
    select {
      width: auto;
    }
  `,
})
export class LanguagePicker {
  protected readonly words = inject(Language);
  protected readonly languages = Object.entries(LANGUAGES);
  protected readonly failed = signal(false);

  protected async choose(picker: HTMLSelectElement): Promise<void> {
    this.failed.set(false);
    await this.words.choose(picker.value as LanguageCode).catch(() => this.failed.set(true));
    picker.value = this.words.current();
  }
}
