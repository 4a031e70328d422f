import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { entryInWords } from '../../../rules/history/in-words';
import { ascending, rowsOf } from '../../../rules/records/records';
import { localTimeAt } from '../../../rules/time/property-time';
import { message, type Words } from '../../../words/message';
import { routedEvent } from '../../booking/routed-event';
import { Connection } from '../../data/connection';
import { wholeHistory } from '../../data/earlier-history';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { Page } from '../../ui/page';
import { PagedList } from '../../ui/paged-list';
import { changedParts } from './changed-parts';

interface Step {
  key: string;
  who: Words;
  when: string;
  pending: boolean;
  recovered: boolean;
  entries: Record<'label' | 'kept' | 'was' | 'is', Words>[];
}

@Component({
  selector: 'app-history-page',
  imports: [Page, PagedList],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page [heading]="words.t('events.history.heading')" [back]="event.url">
      <!-- Focusable, so that a page without controls can be scrolled by keyboard. -->
      <div class="column" tabindex="0">
        <div class="heading">
          <h2>{{ hotel.nameOf(event.id) }}</h2>
        </div>
        @if (earlier() && !entries()) {
          <div class="empty" role="status">
            <h2>{{ words.t('events.history.notHere') }}</h2>
            <p>{{ words.t(connection.offline() ? 'events.history.connect' : 'events.history.downloading') }}</p>
          </div>
        }
        <app-paged-list [items]="steps()">
          <ng-template let-step>
            <div class="step">
              <p class="cluster">
                <b>{{ words.say(step.who) }}</b>
                <span class="muted">{{ words.dateTime(step.when) }}</span>
                @if (step.recovered) {
                  <span class="stamp">{{ words.t('recovery.recovered') }}</span>
                }
                @if (step.pending) {
                  <span class="stamp caution">{{ words.t('terms.pendingSync') }}</span>
                }
              </p>
              @for (entry of step.entries; track $index) {
                <p class="entry">
                  <span class="label muted">{{ words.say(entry.label) }}</span>
                  @if (entry.kept) {
                    <span class="kept">{{ words.say(entry.kept) }}</span>
                  }
                  @if (entry.was) {
                    <del>{{ words.say(entry.was) }}</del>
                  }
                  @if (entry.is && entry.was) {
                    <span>&ngsp;→&ngsp;</span>
                  }
                  <ins>{{ words.say(entry.is) }}</ins>
                </p>
              }
            </div>
          </ng-template>
        </app-paged-list>
      </div>
    </app-page>
  `,
  styles: `
    .step {
      position: relative;
      display: grid;
      gap: 0.375rem;
      margin-left: 0.25rem;
      padding: 0.875rem 0 0.25rem 1rem;
      border-left: 1px solid var(--edge);
    }
    .step::before {
      content: '';
      position: absolute;
      inset: 1.25rem auto auto -5px;
      width: 9px;
      height: 9px;
      background: var(--ink);
    }
    .entry {
      white-space: pre-line;
    }
    .label,
    .kept {
      display: block;
    }
    del {
      color: var(--muted);
    }
    ins {
      text-decoration: none;
    }
  `,
})
export class HistoryPage {
  protected readonly words = inject(Language);
  protected readonly hotel = inject(Hotel);
  protected readonly connection = inject(Connection);
  protected readonly event = routedEvent();
  protected readonly earlier = toSignal(this.connection.history.follow(this.event.id));

  protected readonly entries = computed(() => {
    const [earlier, file] = [this.earlier(), this.hotel.recordsOf(this.event.id)];
    return earlier && file && wholeHistory(earlier, file);
  });

  /** Newest first, with the entries of one save together. */
  protected readonly steps = computed(() => {
    const { records } = this.hotel.view();
    const steps: Step[] = [];
    for (const entry of rowsOf(this.entries() ?? [], 'HistoryEntry').sort((a, b) => ascending(a.at, b.at))) {
      const { at, userId, recovered = false } = entry;
      const key = `${at} ${userId} ${recovered}`;
      if (steps.at(-1)?.key !== key) {
        const server = message(entry.field === 'order' ? 'events.history.restore' : 'events.history.conflictCheck');
        const who = userId === null ? server : this.hotel.nameOf(userId);
        steps.push({
          key,
          who,
          when: localTimeAt(at, this.hotel.zone()),
          pending: this.hotel.isPending(entry.id),
          recovered,
          entries: [],
        });
      }
      const { label, was, is } = entryInWords(records, entry);
      const parts = changedParts(was, is);
      // What a line kept says which line it is. The rates that stayed say nothing.
      steps.at(-1)?.entries.push({ label, ...parts, kept: entry.field === 'rates' ? '' : parts.kept });
    }
    return steps.reverse();
  });
}
