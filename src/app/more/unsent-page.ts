import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { formatInstant } from '../../rules/time/property-time';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Dialogs } from '../ui/dialogs';
import { PiecesPipe, SentencePipe } from '../ui/direction-pipes';
import { Page } from '../ui/page';
import { PagedList } from '../ui/paged-list';

@Component({
  selector: 'app-unsent-page',
  imports: [Page, PagedList, PiecesPipe, SentencePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let view = hotel.view();
    <app-page heading="Unsent work" back="/" [needsProperty]="false">
      <div class="column">
        @if (view.refused.length > 0) {
          <div class="heading"><h2>Not saved</h2></div>
          @for (save of view.refused; track save.saveId) {
            <div class="row">
              <div class="grow">
                <strong>{{ save.title | sentence }}</strong>
                <span class="muted">{{ formatInstant(save.savedAt, hotel.zone()) }}</span>
                <p class="message danger">{{ save.message | sentence }}</p>
                @for (detail of save.details; track $index) {
                  <p class="as-typed">{{ detail | pieces }}</p>
                }
                <button class="action" type="button" (click)="forget(save.saveId)">Discard</button>
              </div>
            </div>
          }
        }
        <div class="heading">
          <h2>Pending sync</h2>
          <button class="action" type="button" (click)="connection.syncNow()">Sync now</button>
        </div>
        @if (connection.offline()) {
          <p class="message caution">
            The server cannot be reached. Keep working: your changes stay on this device and are sent when it can.
          </p>
        }
        <app-paged-list [items]="view.outbox">
          <ng-template let-save>
            <p class="row">
              <span class="grow">
                <strong>{{ save.title | sentence }}</strong>
                <span class="muted">{{ formatInstant(save.savedAt, hotel.zone()) }}</span>
              </span>
            </p>
          </ng-template>
        </app-paged-list>
        @if (view.outbox.length === 0) {
          <p class="row muted">Nothing is waiting to be sent.</p>
        }
      </div>
    </app-page>
  `,
  styles: `
    .message {
      margin-block: 0.5rem;
    }
    .as-typed {
      user-select: text;
    }
  `,
})
export class UnsentPage {
  protected readonly hotel = inject(Hotel);
  protected readonly connection = inject(Connection);
  private readonly dialogs = inject(Dialogs);
  protected readonly formatInstant = formatInstant;

  protected async forget(saveId: string): Promise<void> {
    const question = {
      header: 'Discard this change?',
      message: 'This is the only copy of it.',
      confirm: 'Discard',
      decline: 'Keep',
    };
    if (await this.dialogs.confirm(question)) this.connection.forgetRefused(saveId);
  }
}
