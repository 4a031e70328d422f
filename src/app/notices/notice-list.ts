import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { changeTo } from '../../rules/records/changes';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Attempt } from '../ui/attempt';
import { SentencePipe } from '../ui/direction-pipes';

const SHOWN = 3;

@Component({
  selector: 'app-notice-list',
  imports: [RouterLink, SentencePipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <section class="stack" aria-label="Notices">
      @for (notice of shown(); track notice.key) {
        <p class="message caution">
          <a [routerLink]="['/event', notice.eventId]">{{ notice.text | sentence }}</a>
          @if (notice.clashGone) {
            <button class="action" type="button" (click)="makeDefinite(notice.eventId)">Make definite</button>
          }
          <button class="action" type="button" (click)="connection.dismiss([notice.key])">Dismiss</button>
        </p>
      }
      @if (notices().length - shown().length; as rest) {
        <p class="message">
          {{ rest }} more after these.
          <button class="action" type="button" (click)="dismissAll()">Dismiss all</button>
        </p>
      }
      @if (attempt.problem(); as problem) {
        <p class="message danger" role="alert">{{ problem }}</p>
      }
    </section>
  `,
  styles: `
    section {
      gap: 0.25rem;
    }
    .message {
      flex-wrap: wrap;
      justify-content: end;
    }
    a {
      flex: 1 1 12rem;
      color: inherit;
      text-decoration: none;
    }
  `,
})
export class NoticeList {
  protected readonly connection = inject(Connection);
  private readonly hotel = inject(Hotel);
  protected readonly attempt = new Attempt();
  protected readonly notices = this.hotel.notices;
  protected readonly shown = computed(() => this.notices().slice(0, SHOWN));

  protected makeDefinite(eventId: string): Promise<void> {
    return this.attempt.run(async () => {
      await this.connection.store.open(eventId);
      const { event } = this.hotel.file(eventId)();
      if (!event) return;
      const changes = changeTo('Event', event, { status: 'definite' });
      await this.connection.save({ title: `Make definite: “${event.name}”`, changes });
    });
  }

  protected dismissAll(): void {
    this.connection.dismiss(this.notices().map(({ key }) => key));
  }
}
