import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { Connection } from '../../data/connection';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import type { QueuedSave } from '../../data/queued-save';

/** An import whose saves are all in the outbox. */
export interface Queued {
  /** The record that each save starts with. */
  ids: ReadonlySet<string | undefined>;
  /** The saves that had been refused before, which may be of the same records. */
  refusedBefore: ReadonlySet<string>;
}

@Component({
  selector: 'app-progress-view',
  imports: [IonButton, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    @let all = queued().ids.size;
    @if (waiting() > 0) {
      <p role="status">{{ words.t(connection.offline() ? 'admin.import.offline' : 'admin.import.sending') }}</p>
      <progress [attr.aria-label]="words.t('admin.import.progress')" [max]="all" [value]="all - waiting()"></progress>
      <p class="muted">{{ words.t('admin.import.sent', { share: percentSent() }) }}</p>
    } @else if (refused() > 0) {
      <p class="message danger" role="alert">
        {{ words.t('admin.import.partly') }}
        <ion-button fill="clear" routerLink="/unsent">{{ words.t('shell.sync.seeWhy') }}</ion-button>
      </p>
    } @else {
      <p class="message good" role="status">{{ words.t('admin.import.finished') }}</p>
    }
  `,
  styles: `
    progress {
      width: 100%;
      height: 1.5rem;
      accent-color: var(--ink);
    }
  `,
})
export class ProgressView {
  protected readonly words = inject(Language);
  protected readonly connection = inject(Connection);
  private readonly view = inject(Hotel).view;
  readonly queued = input.required<Queued>();

  private readonly isOurs = ({ saveId, changes }: QueuedSave) =>
    this.queued().ids.has(changes[0]?.id) && !this.queued().refusedBefore.has(saveId);
  protected readonly waiting = computed(() => this.view().outbox.filter(this.isOurs).length);
  protected readonly percentSent = computed(() =>
    String(Math.floor(100 - (100 * this.waiting()) / this.queued().ids.size)),
  );
  protected readonly refused = computed(() => this.view().refused.filter(this.isOurs).length);
}
