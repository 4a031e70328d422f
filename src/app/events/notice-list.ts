import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';

const SHOWN = 3;

@Component({
  selector: 'app-notice-list',
  imports: [RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <section class="stack" aria-label="Notices">
      @for (notice of shown(); track notice.key) {
        <p class="message caution">
          <a [routerLink]="['/event', notice.eventId]">{{ notice.text }}</a>
          <button class="action" type="button" (click)="connection.dismiss([notice.key])">Dismiss</button>
        </p>
      }
      @if (notices().length - shown().length; as rest) {
        <p class="message">
          {{ rest }} more after these.
          <button class="action" type="button" (click)="dismissAll()">Dismiss all</button>
        </p>
      }
    </section>
  `,
  styles: `
    section {
      gap: 0.25rem;
    }
    a {
      color: inherit;
      text-decoration: none;
    }
  `,
})
export class NoticeList {
  protected readonly connection = inject(Connection);
  protected readonly notices = inject(Hotel).notices;
  protected readonly shown = computed(() => this.notices().slice(0, SHOWN));

  protected dismissAll(): void {
    this.connection.dismiss(this.notices().map(({ key }) => key));
  }
}
