import { NgTemplateOutlet } from '@angular/common';
import { ChangeDetectionStrategy, Component, computed, contentChild, inject, input, TemplateRef } from '@angular/core';
import { setupsOf } from '../../../rules/booking/rooms';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { FieldInput } from '../../ui/field-input';
import { pickable } from '../choices';
import { Disclosure } from '../disclosure';
import type { BlockDraft } from './block-draft';
import type { ScheduleDraft } from './schedule-draft';
import { venueChoices } from './venue-choices';

/** One function's inputs. The times come before the venue, whose list depends on them. */
@Component({
  selector: 'app-block-fields',
  imports: [FieldInput, Disclosure, NgTemplateOutlet],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  templateUrl: './block-fields.html',
  styles: `
    .pair {
      align-items: start;
    }
    app-disclosure {
      align-self: end;
    }
  `,
})
export class BlockFields {
  readonly block = input.required<BlockDraft>();
  readonly schedule = input.required<ScheduleDraft>();
  readonly whole = input.required<boolean>();

  protected readonly words = inject(Language);
  protected readonly hotel = inject(Hotel);
  /** A template, because projected buttons would be built even while they are folded away. */
  protected readonly actions = contentChild.required(TemplateRef);

  private readonly headCount = computed(() => this.schedule().headCountOf(this.block()));
  /** A closed list shows only the chosen one. */
  protected readonly venues = computed(() => {
    const [block, chosen] = [this.block(), this.block().fields.venueId.typed()];
    const venues = pickable(this.hotel.venues(), [block.opened?.venueId, chosen]);
    const drawn = this.whole() ? venues : venues.filter(({ id }) => id === chosen);
    return venueChoices(this.hotel, drawn, block, this.schedule().event().id, this.headCount());
  });
  /** The chosen venue's, or any venue's until one is chosen. */
  protected readonly setupStyles = computed(() => {
    const { venueId } = this.block().place();
    const venues = venueId ? this.hotel.venues().filter(({ id }) => id === venueId) : pickable(this.hotel.venues());
    return [...new Set(venues.flatMap(setupsOf))];
  });

  protected readonly details = computed(() => {
    const { name, pax, note } = this.block().fields;
    return [name, pax, note];
  });
  protected readonly hasDetails = computed(() => this.details().some((field) => field.typed() !== ''));

  protected readonly timedLines = computed(() =>
    this.schedule()
      .lines.timedIn(this.block().id)
      .filter(({ time }) => this.block().hoursChanged() || time.changed() || time.problem()),
  );
}
