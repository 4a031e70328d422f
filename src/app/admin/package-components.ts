import { computed, type Signal, signal, untracked } from '@angular/core';
import { sharesOf, unitOf } from '../../rules/money/shares';
import { type Component, COMPONENT_RULES, COMPONENTS } from '../../rules/records/components';
import { against } from '../../rules/records/inputs';
import { sameValue } from '../../rules/records/records';
import { message } from '../../words/message';
import type { Speaker } from '../../words/speaker';
import { amountField, type AnyField, optionalField, textField } from '../ui/field';

const componentFields = (speaker: Speaker, held?: Component) => ({
  name: textField(COMPONENT_RULES.name, held?.name),
  category: textField(COMPONENT_RULES.category, held?.category ?? 'food'),
  value: amountField(COMPONENT_RULES.value, speaker, held?.value),
  time: optionalField(COMPONENT_RULES.time, held?.time),
  department: textField(COMPONENT_RULES.department, held?.department ?? 'none'),
});

export type ComponentFields = ReturnType<typeof componentFields>;

function componentOf(fields: ComponentFields): Partial<Component> {
  const [time, department] = [fields.time.value(), fields.department.value()];
  return {
    name: fields.name.value(),
    category: fields.category.value(),
    value: fields.value.value(),
    ...(time && { time }),
    ...(department !== 'none' && { department }),
  };
}

/** A package's components as one field. They follow a colleague's change until the user makes one. */
export class PackageComponents implements AnyField {
  /** The rows that the user has added to or removed from. */
  private readonly own = signal<ComponentFields[] | undefined>(undefined);
  private readonly heldList = computed(() => this.held() ?? [], { equal: sameValue });
  private shown: ComponentFields[] = [];
  private readonly ofHeld = computed(() => {
    const held = this.heldList();
    return untracked(() => {
      if (!anyChanged(this.shown)) this.shown = held.map((component) => this.rowOf(component));
      return this.shown;
    });
  });

  readonly rows = computed(() => this.own() ?? this.ofHeld());
  private readonly inputs = computed(() => this.rows().flatMap((row): AnyField[] => Object.values(row)));
  private readonly reading = computed(() => against(COMPONENTS, this.rows().map(componentOf)));

  readonly typed = computed(() => this.inputs().map((field) => field.typed()));
  readonly value = computed(() => {
    const reading = this.reading();
    return 'value' in reading ? reading.value : undefined;
  });
  readonly problem = computed(() =>
    this.inputs()
      .map((field) => field.problem())
      .find(Boolean),
  );
  readonly control = { markAsTouched: () => this.inputs().forEach(({ control }) => control.markAsTouched()) };
  /** Empty until the price and every component are complete. */
  readonly shares = computed((): bigint[] => {
    const [price, components] = [this.price(), this.value()];
    return price && components
      ? sharesOf(price, components, unitOf(this.speaker.currency)).map(([, share]) => share)
      : [];
  });

  constructor(
    private readonly held: () => Component[] | undefined,
    private readonly price: Signal<string | undefined>,
    private readonly speaker: Speaker,
  ) {}

  add(): void {
    this.own.set([...this.rows(), this.rowOf()]);
  }

  remove(row: ComponentFields): void {
    this.own.set(this.rows().filter((other) => other !== row));
  }

  changed(): boolean {
    const rows = this.rows();
    return anyChanged(rows) || (!!this.own() && !sameValue(rows.map(componentOf), this.heldList()));
  }

  /** Values that come to nothing are the last row's problem, so that it is told once and beside an input. */
  private rowOf(held?: Component): ComponentFields {
    const row = componentFields(this.speaker, held);
    row.value.alsoCheck = () =>
      row === this.rows().at(-1) && this.rows().every(({ value }) => value.value() === '0.00')
        ? message('rules.line.worthless')
        : undefined;
    return row;
  }
}

const anyChanged = (rows: ComponentFields[]): boolean =>
  rows.some((row) => Object.values(row).some((field) => field.changed()));
