import { computed, untracked } from '@angular/core';
import { type Component, COMPONENT_RULES } from '../../../rules/records/components';
import { type AnyField, type Field, optionalField } from '../../ui/field';

/** A line's components as one field, with an input for the time of each. */
export class ComponentTimes implements AnyField {
  private readonly times: Field<string | null | undefined>[] = [];

  readonly rows = computed(() =>
    this.given().map((component, index) => ({ component, time: untracked(() => this.timeAt(index)) })),
  );
  readonly typed = computed(() => this.rows().map(({ time }) => time.typed()));
  readonly value = computed(() =>
    this.rows().map(({ component, time }) => (time.changed() ? { ...component, time: time.value() } : component)),
  );
  readonly problem = computed(() =>
    this.rows()
      .map(({ time }) => time.problem())
      .find(Boolean),
  );
  readonly control = { markAsTouched: () => this.times.forEach(({ control }) => control.markAsTouched()) };

  constructor(private readonly given: () => Component[]) {}

  changed(): boolean {
    return this.rows().some(({ time }) => time.changed());
  }

  private timeAt(index: number) {
    return (this.times[index] ??= optionalField(COMPONENT_RULES.time, () => this.given()[index]?.time));
  }
}
