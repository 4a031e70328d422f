import { computed, untracked } from '@angular/core';
import { setupCapacity } from '../../rules/booking/rooms';
import { orNull } from '../../rules/records/field-rules';
import { INPUTS } from '../../rules/records/inputs';
import type { Row } from '../../rules/records/records';
import { nameKey } from '../../rules/records/twins';
import { type AnyField, countField, type Field } from '../ui/field';

const CAPACITY = orNull(INPUTS.Venue.capacity);

/** A venue's capacities as one field, with an input for each setup style that its form lists. */
export class SetupCapacities implements AnyField {
  /** Kept when a style is deleted, so that retyping it brings its figure back. */
  private readonly fields = new Map<string, Field<number | null>>();

  readonly setups = computed(() => {
    const [held, styles] = [this.held(), this.styles];
    const listed = (styles.changed() ? styles.value() : held?.setupStyles) ?? [];
    // The API can give a capacity to a style that the venue does not list.
    const wereListed = new Set(held?.setupStyles.map(nameKey));
    const unlisted = Object.keys(held?.capacities ?? {}).filter((style) => !wereListed.has(nameKey(style)));
    const byKey = new Map([...listed, ...unlisted].map((style) => [nameKey(style), style]));
    return [...byKey.values()].map((style) => ({ style, field: untracked(() => this.fieldFor(style)) }));
  });

  readonly typed = computed(() => this.setups().map(({ field }) => field.typed()));
  readonly value = computed(() =>
    Object.fromEntries(this.setups().flatMap(({ style, field }) => (field.value() ? [[style, field.value()]] : []))),
  );
  readonly problem = computed(() =>
    this.setups()
      .map(({ field }) => field.problem())
      .find(Boolean),
  );
  readonly control = { markAsTouched: () => this.fields.forEach(({ control }) => control.markAsTouched()) };

  constructor(
    private readonly styles: Field<string[]>,
    private readonly held: () => Row<'Venue'> | undefined,
  ) {}

  changed(): boolean {
    const lostStyle = Object.keys(this.value()).length !== Object.keys(this.held()?.capacities ?? {}).length;
    return lostStyle || this.setups().some(({ field }) => field.changed());
  }

  private fieldFor(style: string): Field<number | null> {
    const given = () => {
      const venue = this.held();
      return venue && setupCapacity(venue, style);
    };
    const field = this.fields.get(nameKey(style)) ?? countField(CAPACITY, given);
    this.fields.set(nameKey(style), field);
    return field;
  }
}
