import { ChangeDetectionStrategy, Component, computed, inject, input, linkedSignal, signal } from '@angular/core';
import { type Client, clientsLike, clientsOf } from '../../rules/overview/clients';
import { Connection } from '../data/connection';
import { Hotel, type ListedEvent } from '../data/hotel';
import { Language } from '../data/language';
import type { Field } from '../ui/field';
import { FieldInput } from '../ui/field-input';

const MOST_SUGGESTED = 4;
/** How many of a client's latest events are looked through for a contact note. */
const MOST_READ = 20;

let instances = 0;

/** The client's name, with suggestions. A datalist could neither ignore accents nor tell picking from typing. */
@Component({
  selector: 'app-client-field',
  imports: [FieldInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-field
      [label]="words.t('terms.field.clientName')"
      [field]="name()"
      [aria]="aria()"
      (input)="typing.set(true)"
      (focusout)="typing.set(false)"
      (keydown)="onKey($event)"
    />
    <!-- The field keeps the focus, or the list would close under the finger. -->
    <div
      role="listbox"
      [id]="id"
      [hidden]="suggested().length === 0"
      [attr.aria-label]="words.t('sales.client.suggestions')"
      (mousedown)="$event.preventDefault()"
    >
      @for (client of suggested(); track client.key) {
        <button
          type="button"
          class="row"
          role="option"
          tabindex="-1"
          [id]="id + '-' + $index"
          [attr.aria-selected]="$index === active()"
          (click)="pick(client)"
        >
          <span class="grow">{{ client.name }}</span>
          <span class="muted">{{ words.t('sales.client.events', { count: client.events.length }) }}</span>
        </button>
      }
    </div>
  `,
  styles: `
    :host {
      position: relative;
      display: block;
    }
    [role='listbox'] {
      position: absolute;
      z-index: 5;
      inset-inline: 0;
      border: 1px solid var(--ink);
      background: var(--paper);
    }
    .row {
      padding-inline: 0.75rem;
    }
    [aria-selected='true'] {
      outline: 2px solid var(--ink);
      outline-offset: -2px;
    }
  `,
})
export class ClientField {
  readonly name = input.required<Field<string>>();
  readonly contact = input.required<Field<string>>();

  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  private readonly store = inject(Connection).store;
  protected readonly id = `clients-${++instances}`;
  protected readonly typing = signal(false);

  private readonly clients = computed(() => clientsOf(this.hotel.eventsSoFar()));
  protected readonly suggested = computed(() =>
    this.typing() ? clientsLike(this.clients().values(), this.name().typed()).slice(0, MOST_SUGGESTED) : [],
  );
  protected readonly active = linkedSignal({
    source: () => this.typing() && this.name().typed(),
    computation: () => -1,
  });
  protected readonly aria = computed(() => ({
    role: 'combobox',
    'aria-autocomplete': 'list',
    'aria-controls': this.id,
    'aria-expanded': String(this.suggested().length > 0),
    'aria-activedescendant': this.suggested()[this.active()] ? `${this.id}-${this.active()}` : null,
  }));

  protected onKey(event: KeyboardEvent): void {
    const { length } = this.suggested();
    const client = this.suggested()[this.active()];
    if (length === 0 || event.isComposing) return;
    if (event.key === 'ArrowDown') this.active.update((index) => (index + 1) % length);
    else if (event.key === 'ArrowUp') this.active.update((index) => (index > 0 ? index : length) - 1);
    else if (event.key === 'Escape') this.typing.set(false);
    else if (event.key === 'Enter' && client) void this.pick(client);
    else return;
    event.preventDefault();
  }

  protected async pick({ name, events }: Client<ListedEvent>): Promise<void> {
    this.typing.set(false);
    this.name().control.setValue(name);
    const files = await this.store.filesOf(events.slice(0, MOST_READ).map(({ id }) => id));
    const note = files?.find(({ event }) => event?.clientNote)?.event?.clientNote;
    if (note && this.contact().typed().trim() === '') this.contact().control.setValue(note);
  }
}
