// One input of a form: what was typed, what that means, and what is wrong with it.
import { computed, type Signal, signal, type WritableSignal } from '@angular/core';
import { FormControl } from '@angular/forms';
import { readAmount, readCount, readPercent, type Reading } from '../../rules/money/typed-numbers';
import { type FieldRule, REQUIRED } from '../../rules/records/field-rules';
import { against } from '../../rules/records/inputs';
import { sameValue } from '../../rules/records/records';
import { message, type Words } from '../../rules/words/message';
import type { Speaker } from '../../rules/words/speaker';

export class Field<T = unknown, Typed = string> {
  readonly control: FormControl<Typed>;
  /** The control as a signal, which reports each of its changes although it stays the same object. */
  private readonly state: WritableSignal<FormControl<Typed>>;
  /** A further check that depends on other fields or records. */
  alsoCheck: () => Words | undefined = () => undefined;

  /** A date or time input reports a half-typed value as empty, which must not pass for no value. */
  readonly incomplete = signal(false);

  readonly typed: Signal<Typed> = computed(() => this.state().value);
  readonly value: Signal<T | undefined> = computed(() => valueOf(this.read(this.typed())));
  readonly problem = computed(() => {
    if (this.incomplete()) return message('shell.incomplete');
    return (this.state().getError('problem') as Words | null) ?? this.alsoCheck();
  });
  /** Nobody is told off for a field that they have not left yet. */
  readonly shownProblem = computed(() => (this.state().touched ? this.problem() : undefined));

  constructor(
    private readonly initial: Typed,
    private readonly read: (typed: Typed) => Reading<T>,
  ) {
    const validators = ({ value }: { value: Typed }) => {
      const reading = read(value);
      return 'problem' in reading ? reading : null;
    };
    this.control = new FormControl(initial, { nonNullable: true, validators });
    this.state = signal(this.control, { equal: () => false });
    this.control.events.subscribe(() => this.state.set(this.control));
  }

  /** By meaning, so that retyping 50.00 as 50 is no change. */
  changed(): boolean {
    const [was, is] = [this.read(this.initial), this.read(this.typed())];
    return this.typed() !== this.initial && ('problem' in is || !sameValue(was, is));
  }
}

export type AnyField = Pick<Field<unknown, unknown>, 'typed' | 'value' | 'problem' | 'changed'> & {
  control: Pick<FormControl, 'markAsTouched'>;
};

const valueOf = <T>(reading: Reading<T>): T | undefined => ('value' in reading ? reading.value : undefined);

export const textField = <T>(rule: FieldRule<T>, initial = '') =>
  new Field(initial, (typed) => against(rule, typed.trim()));

/** Spaces count, as in a password. */
export const exactField = (rule: FieldRule<string>, { optional = false } = {}) =>
  new Field('', (typed) => (optional && typed === '' ? { value: typed } : against(rule, typed)));

export const requiredField = (initial = '') =>
  new Field<string>(initial, (typed) => (typed === '' ? { problem: REQUIRED } : { value: typed }));

/** Empty means null. */
export const optionalField = <T>(rule: FieldRule<T>, initial: string | null = null) =>
  new Field(initial ?? '', (typed) => against(rule, typed || null));

export const listField = (rule: FieldRule<string[]>, initial: string[] = []) =>
  new Field(initial.join('\n'), (typed) =>
    against(
      rule,
      [...new Set(typed.split(/[\n,;，、]/).map((entry) => entry.trim()))].filter((entry) => entry !== ''),
    ),
  );

export const flagField = (initial: boolean) => new Field<boolean, boolean>(initial, (value) => ({ value }));

function numberField<T>(rule: FieldRule<T>, initial: string, read: (typed: string) => Reading<unknown>): Field<T> {
  return new Field(initial, (typed) => {
    // An empty field takes the rule's default, if it has one.
    if (typed.trim() === '') {
      const byDefault = against(rule, undefined);
      return 'value' in byDefault ? byDefault : { problem: REQUIRED };
    }
    const reading = read(typed);
    return 'value' in reading ? against(rule, reading.value) : reading;
  });
}

export const countField = <T extends number | null>(rule: FieldRule<T>, initial?: number | null) =>
  numberField(rule, initial?.toString() ?? '', readCount);

export function amountField(rule: FieldRule<string>, { currency, number, typedAmount }: Speaker, initial = '') {
  // Some formats leave a thousand ungrouped.
  const groupMark = /\P{Nd}/u.exec(number(1_000_000))?.[0];
  return numberField(rule, initial && typedAmount(initial), (typed) => readAmount(typed, currency, groupMark));
}

export const percentField = (rule: FieldRule<string>, { typedNumber }: Speaker, initial = '') =>
  numberField(rule, initial && typedNumber(initial), readPercent);

type ValuesOf<Fields> = {
  [Name in keyof Fields]?: NonNullable<Fields[Name]> extends { value: Signal<infer T> } ? T : never;
};

/** A new record sends every field. An edit sends only those that were changed, so it cannot undo a colleague's edit. */
export const fieldsToSend = <Fields extends Record<string, AnyField>>(fields: Fields, isNew: boolean) =>
  Object.fromEntries(
    Object.entries(fields)
      .filter(([, field]) => isNew || field.changed())
      .map(([name, field]) => [name, field.value()]),
  ) as ValuesOf<Fields>;
