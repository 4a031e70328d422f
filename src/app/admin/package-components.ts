import { computed, linkedSignal, type Signal, signal } from '@angular/core';
import { sharesOf, unitOf } from '../../rules/money/shares';
import { type Component, COMPONENT_RULES, COMPONENTS } from '../../rules/records/components';
import { against } from '../../rules/records/inputs';
import { sameValue } from '../../rules/records/records';
import { message } from '../../words/message';
import type { Speaker } from '../../words/speaker';
import { amountField, type AnyField, optionalField, textField } from '../ui/field';

const componentFields = (speaker: Speaker, held: () => Component | undefined) => ({
  name: textField(COMPONENT_RULES.name, () => held()?.name),
  category: textField(COMPONENT_RULES.category, () => held()?.category ?? 'food'),
  value: amountField(COMPONENT_RULES.value, speaker, () => held()?.value),
  time: optionalField(COMPONENT_RULES.time, () => held()?.time),
  department: textField(COMPONENT_RULES.department, () => held()?.department ?? 'none'),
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

const isChanged = (row: ComponentFields): boolean => Object.values(row).some((field) => field.changed());

/** A row, and the stored component that it follows. */
interface Pair {
  row: ComponentFields;
  component: Component;
  /** Since the form was opened. */
  since?: 'arrived' | 'gone';
}

/** Components have no ids, so one is known again by the first of these that fits. */
const LIKENESSES: ((a: Component, b: Component) => boolean)[] = [
  sameValue,
  (a, b) => a.name === b.name,
  (a, b) => sameValue({ ...a, name: b.name }, b),
];

/** A package's components as one field. What the user has not changed follows a colleague's save. */
export class PackageComponents implements AnyField {
  private readonly added = signal<ComponentFields[]>([]);
  private readonly removed = signal<ComponentFields[]>([]);
  private readonly pairs = linkedSignal<Component[], Pair[]>({
    source: () => this.held() ?? [],
    computation: (held, previous) => this.paired(held, previous?.value),
  });

  readonly rows = computed(() => {
    const rowsWhere = (test: (since: Pair['since']) => boolean) =>
      this.pairs().flatMap(({ row, since }) => (test(since) ? row : []));
    const arrived = rowsWhere((since) => since === 'arrived').map(componentOf);
    // One that has been stored since, as by this form's own save, is not shown twice.
    const own = [...rowsWhere((since) => since === 'gone').filter(isChanged), ...this.added()].filter(
      (row) => !arrived.some((component) => sameValue(component, componentOf(row))),
    );
    return [...rowsWhere((since) => since !== 'gone'), ...own].filter((row) => !this.removed().includes(row));
  });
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
    this.added.update((rows) => [...rows, this.newRow()]);
  }

  remove(row: ComponentFields): void {
    this.removed.update((rows) => [...rows, row]);
  }

  changed(): boolean {
    const rows = this.rows();
    const stored = this.pairs().filter(({ since }) => since !== 'gone');
    return rows.length !== stored.length || rows.some((row, index) => row !== stored[index]?.row || isChanged(row));
  }

  private paired(held: Component[], earlier: Pair[] | undefined): Pair[] {
    const unclaimed = new Set(earlier);
    const pairs = new Map<number, Pair>();
    for (const isLike of LIKENESSES) {
      for (const [index, component] of held.entries()) {
        const pair = [...unclaimed].find((other) => other.since !== 'gone' && isLike(other.component, component));
        if (!pair || pairs.has(index)) continue;
        unclaimed.delete(pair);
        pairs.set(index, { ...pair, component });
      }
    }
    return [
      ...held.map(
        (component, index) =>
          pairs.get(index) ?? { row: this.newRow(), component, since: earlier && ('arrived' as const) },
      ),
      ...[...unclaimed].map((pair) => ({ ...pair, since: 'gone' as const })),
    ];
  }

  /** Values that come to nothing are the last row's problem, so that it is told once and beside an input. */
  private newRow(): ComponentFields {
    const row: ComponentFields = componentFields(
      this.speaker,
      () => this.pairs().find((pair) => pair.row === row)?.component,
    );
    row.value.alsoCheck = () =>
      row === this.rows().at(-1) && this.rows().every(({ value }) => value.value() === '0.00')
        ? message('rules.line.worthless')
        : undefined;
    return row;
  }
}
