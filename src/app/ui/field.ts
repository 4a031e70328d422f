// One input of a form: what was typed, what that means, and what is wrong with it.
import { computed, linkedSignal, type Signal, signal, untracked } from '@angular/core';
import { FormControl } from '@angular/forms';
import { readAmount, readCount, readPercent, type Reading } from '../../rules/money/typed-numbers';
import { type FieldRule, REQUIRED } from '../../rules/records/field-rules';
import { against } from '../../rules/records/inputs';
import { sameValue } from '../../rules/records/records';
import { message, type Words } from '../../words/message';
import type { Speaker } from '../../words/speaker';

/** What a field holds until its user changes it. Given as a function, it is followed while the form is open. */
export type Given<T> = T | (() => T);

const present = <T>(given: Given<T>): T => (typeof given === 'function' ? (given as () => T)() : given);

interface Entry<Typed> {
  typed: Typed;
  over: Typed;
  entered: boolean;
}

export class Field<T = unknown, Typed = string> {
  private madeControl: FormControl<Typed> | undefined;
  /** A further check that depends on other fields or records. */
  alsoCheck: () => Words | undefined = () => undefined;
  /** Whether an entry stands even if it repeats what was given, so that the field follows no further. */
  entryStands = false;

  /** A date or time input reports a half-typed value as empty, which must not pass for no value. */
  readonly incomplete = signal(false);
  private readonly touched = signal(false);
  /** Spares a long form working out what is given for each field that was never drawn. */
  private readonly hadInput = signal(false);

  private readonly given = computed(() => present(this.source));
  private readonly entry = linkedSignal<Typed, Entry<Typed>>({
    source: this.given,
    computation: (given, previous) =>
      previous?.value.entered && (this.entryStands || this.differs(previous.source, previous.value.typed))
        ? previous.value
        : { typed: given, over: given, entered: false },
  });

  readonly typed: Signal<Typed> = computed(() => this.entry().typed);
  /** What the user last saw of what is given. */
  readonly over: Signal<Typed> = computed(() => this.entry().over);
  readonly entered: Signal<boolean> = computed(() => this.hadInput() && this.entry().entered);
  private readonly reading = computed(() => this.read(this.typed()));
  readonly value: Signal<T | undefined> = computed(() => valueOf(this.reading()));
  readonly problem = computed((): Words | undefined => {
    if (this.incomplete()) return message('shell.incomplete');
    const reading = this.reading();
    return 'problem' in reading ? reading.problem : this.alsoCheck();
  });
  /** Nobody is told off for a field that they have not left yet. */
  readonly shownProblem = computed(() => (this.touched() ? this.problem() : undefined));

  constructor(
    private readonly source: Given<Typed>,
    private readonly read: (typed: Typed) => Reading<T>,
  ) {}

  /**
   * Takes input. Read `typed`, since a control that is not on screen does not follow what is given. It is made when
   * first asked for, because a long form draws few of its fields.
   */
  get control(): FormControl<Typed> {
    return (this.madeControl ??= untracked(() => this.makeControl()));
  }

  changed(): boolean {
    return this.differs(this.given(), this.typed());
  }

  /** Whether the user's change replaces a value that arrived after they had made it, and so was never shown. */
  overtaken(): boolean {
    return this.changed() && this.over() !== this.given();
  }

  private makeControl(): FormControl<Typed> {
    const control = new FormControl(present(this.source), { nonNullable: true });
    control.valueChanges.subscribe((typed) =>
      untracked(() => {
        this.entry.set({ typed, over: typed === this.given() ? typed : this.over(), entered: true });
        this.hadInput.set(true);
      }),
    );
    control.events.subscribe(() => this.touched.set(control.touched));
    return control;
  }

  /** By meaning, so that retyping 50.00 as 50 is no change. */
  private differs(given: Typed, typed: Typed): boolean {
    if (typed === given) return false;
    const reading = this.read(typed);
    return 'problem' in reading || !sameValue(this.read(given), reading);
  }
}

export type AnyField = Pick<Field<unknown, unknown>, 'typed' | 'value' | 'problem' | 'changed'> & {
  control: Pick<FormControl, 'markAsTouched'>;
};

const valueOf = <T>(reading: Reading<T>): T | undefined => ('value' in reading ? reading.value : undefined);

/** Nothing is an empty field. */
function asText<V>(given: Given<V | null | undefined>, write: (value: V) => string = String): () => string {
  return () => {
    const value = present(given);
    return value === null || value === undefined || value === '' ? '' : write(value);
  };
}

export const textField = <T>(rule: FieldRule<T>, given: Given<string | undefined> = '') =>
  new Field(asText(given), (typed) => against(rule, typed.trim()));

/** Spaces count, as in a password. */
export const exactField = (rule: FieldRule<string>, { optional = false } = {}) =>
  new Field('', (typed) => (optional && typed === '' ? { value: typed } : against(rule, typed)));

export const requiredField = (given: Given<string> = '') =>
  new Field<string>(given, (typed) => (typed === '' ? { problem: REQUIRED } : { value: typed }));

/** Empty means null. */
export const optionalField = <T>(rule: FieldRule<T>, given?: Given<string | null | undefined>) =>
  new Field(asText(given), (typed) => against(rule, typed || null));

export const listField = (rule: FieldRule<string[]>, given: Given<string[] | undefined>) =>
  new Field(
    asText<string[]>(given, (list) => list.join('\n')),
    (typed) =>
      against(
        rule,
        [...new Set(typed.split(/[\n,;，、]/).map((entry) => entry.trim()))].filter((entry) => entry !== ''),
      ),
  );

export const flagField = (given: Given<boolean>) => new Field<boolean, boolean>(given, (value) => ({ value }));

export function numberField<T>(
  rule: FieldRule<T>,
  given: Given<string>,
  read: (typed: string) => Reading<unknown>,
): Field<T> {
  return new Field(given, (typed) => {
    // An empty field takes the rule's default, if it has one.
    if (typed.trim() === '') {
      const byDefault = against(rule, undefined);
      return 'value' in byDefault ? byDefault : { problem: REQUIRED };
    }
    const reading = read(typed);
    return 'value' in reading ? against(rule, reading.value) : reading;
  });
}

export const countField = <T extends number | null>(rule: FieldRule<T>, given?: Given<number | null | undefined>) =>
  numberField(rule, asText(given), readCount);

// Some formats leave a thousand ungrouped.
export const groupMarkOf = ({ number }: Speaker): string | undefined => /\P{Nd}/u.exec(number(1_000_000))?.[0];

export function amountField<T extends string | null = string>(
  rule: FieldRule<T>,
  speaker: Speaker,
  given: Given<string | null | undefined> = '',
) {
  const groupMark = groupMarkOf(speaker);
  return numberField(rule, asText<string>(given, speaker.typedAmount), (typed) =>
    readAmount(typed, speaker.currency, groupMark),
  );
}

export const percentField = (rule: FieldRule<string>, { typedNumber }: Speaker, given: Given<string> = '') =>
  numberField(rule, asText<string>(given, typedNumber), readPercent);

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
