import { computed, inject } from '@angular/core';
import { duesOf, isToCome } from '../../rules/overview/dues';
import { changeTo } from '../../rules/records/changes';
import { mayBook } from '../../rules/records/permissions';
import { message } from '../../words/message';
import { choiceOf } from '../booking/choices';
import { Hotel } from '../data/hotel';
import type { SaveRequest } from '../data/save-request';
import { Field } from '../ui/field';

/** The events that a user could no longer look after, and the colleague who is to have them. */
export class HandOver {
  private readonly hotel = inject(Hotel);
  readonly heir = new Field('', (value) => ({ value }));

  /** Undefined while the events are still loading. */
  readonly events = computed(() => {
    if (!this.cannotBook()) return [];
    const [events, property, today] = [this.hotel.events(), this.hotel.property(), this.hotel.today()];
    return (
      property &&
      events?.filter(
        (event) =>
          event.ownerId === this.userId && (isToCome(event, today) || duesOf(event, property, today).length > 0),
      )
    );
  });
  readonly choices = computed(() => [
    { value: '', label: message('sales.handOver.nobody') },
    ...this.hotel
      .users()
      .filter(({ id, active, role }) => id !== this.userId && active && mayBook(role))
      .map(choiceOf),
  ]);

  constructor(
    private readonly userId: string,
    private readonly cannotBook: () => boolean,
  ) {}

  fields(): Field[] {
    return this.events()?.length ? [this.heir] : [];
  }

  /** One for each event, so that a refusal leaves the others handed over. */
  async saves(): Promise<SaveRequest[]> {
    const heir = this.choices().find(({ value }) => value === this.heir.typed());
    const ids = this.events()?.map(({ id }) => id) ?? [];
    if (!heir?.value || ids.length === 0) return [];
    return (await this.hotel.readFiles(ids)).flatMap(({ event }) =>
      event
        ? {
            title: message('sales.handOver.title', { name: event.name, owner: heir.label }),
            changes: changeTo('Event', event, { ownerId: heir.value }),
          }
        : [],
    );
  }
}
