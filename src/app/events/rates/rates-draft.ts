import { computed } from '@angular/core';
import * as z from 'zod/mini';
import { CATEGORIES } from '../../../rules/money/categories';
import type { Rates } from '../../../rules/money/rates';
import { percent } from '../../../rules/records/field-rules';
import type { Speaker } from '../../../words/speaker';
import { type AnyField, flagField, percentField } from '../../ui/field';

const PERCENT_OR_NONE = z._default(percent, '0');

const orBlank = (rate = '0'): string => (Number(rate) === 0 ? '' : rate);

/** A hotel's or an event's rates while they are being typed. */
export class RatesDraft {
  readonly charged;
  readonly levies;
  readonly serviceTaxed;
  readonly taxIncluded;

  /** Null for no rates, and undefined while one of them cannot be read. */
  readonly value = computed((): Rates | null | undefined => {
    if (!this.charged.typed()) return null;
    if (this.fields().some((field) => field.problem())) return undefined;
    const levies = this.levies.map(({ category, service, tax }) => [
      category,
      { service: service.value(), tax: tax.value() },
    ]);
    return {
      ...Object.fromEntries(levies),
      serviceTaxed: this.serviceTaxed.typed(),
      taxIncluded: this.taxIncluded.typed(),
    } as Rates;
  });

  constructor(
    held: () => Rates | null | undefined,
    private readonly speaker: Speaker,
  ) {
    this.charged = flagField(() => !!held());
    this.levies = CATEGORIES.map((category) => ({
      category,
      service: percentField(PERCENT_OR_NONE, speaker, () => orBlank(held()?.[category].service)),
      tax: percentField(PERCENT_OR_NONE, speaker, () => orBlank(held()?.[category].tax)),
    }));
    this.serviceTaxed = flagField(() => held()?.serviceTaxed ?? false);
    this.taxIncluded = flagField(() => held()?.taxIncluded ?? false);
  }

  fields(): AnyField[] {
    if (!this.charged.typed()) return [this.charged];
    const percents = this.levies.flatMap(({ service, tax }) => [service, tax]);
    return [this.charged, ...percents, this.serviceTaxed, this.taxIncluded];
  }

  changed(): boolean {
    return this.fields().some((field) => field.changed());
  }

  fillIn(rates: Rates): void {
    this.charged.control.setValue(true);
    for (const row of this.levies) {
      for (const levy of ['service', 'tax'] as const) {
        const rate = orBlank(rates[row.category][levy]);
        row[levy].control.setValue(rate && this.speaker.typedNumber(rate));
      }
    }
    this.serviceTaxed.control.setValue(rates.serviceTaxed);
    this.taxIncluded.control.setValue(rates.taxIncluded);
  }
}
