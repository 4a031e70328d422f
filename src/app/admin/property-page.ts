import { ChangeDetectionStrategy, Component, computed, effect, inject } from '@angular/core';
import { CURRENCIES } from '../../rules/money/currencies';
import { changeTo } from '../../rules/records/changes';
import { INPUTS } from '../../rules/records/inputs';
import { zoneName, zoneNames } from '../../rules/time/property-time';
import { message } from '../../words/message';
import { Disclosure } from '../booking/disclosure';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { RatesDraft } from '../events/rates/rates-draft';
import { RatesEditor } from '../events/rates/rates-editor';
import { UnratedEvents } from '../events/rates/unrated-events';
import { UnratedList } from '../events/rates/unrated-list';
import { type AnyField, countField, fieldsToSend, percentField, textField } from '../ui/field';
import { FieldInput } from '../ui/field-input';
import { FormPage } from '../ui/form-page';
import { FormScreen } from '../ui/form-screen';
import { LetterheadDraft } from './letterhead/letterhead-draft';
import { LetterheadEditor } from './letterhead/letterhead-editor';

@Component({
  selector: 'app-property-page',
  imports: [FormPage, Disclosure, FieldInput, LetterheadEditor, RatesEditor, UnratedList],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-form-page [heading]="words.t(unnamed ? 'events.property.setUp' : 'terms.entity.Property')" [screen]="this">
      <app-field
        [label]="words.t('events.property.name')"
        [hint]="words.t('events.property.nameHint')"
        [field]="form.name"
      />
      <app-field
        kind="select"
        [label]="words.t('terms.field.currency')"
        [field]="form.currency"
        [choices]="currencies()"
      />
      <app-field
        kind="select"
        [label]="words.t('terms.field.timezone')"
        [hint]="words.t('events.property.zoneHint')"
        [field]="form.timezone"
        [choices]="zones()"
      />
      <p class="message">{{ words.t(fixed() ? 'events.property.fixed' : 'events.property.willBeFixed') }}</p>
      @if (!unnamed) {
        <app-disclosure
          #more
          [label]="words.t('counts.property.heading')"
          [fields]="guaranteeFields"
          [filled]="usesGuarantees()"
        />
        @if (more.open()) {
          <app-field
            kind="count"
            [label]="words.t('terms.field.guaranteeDays')"
            [hint]="words.t('counts.property.daysHint')"
            [field]="guarantees.guaranteeDays"
          />
          <app-field
            kind="amount"
            [label]="words.t('terms.field.oversetPercent')"
            [hint]="words.t('counts.property.oversetHint')"
            [field]="guarantees.oversetPercent"
          />
        }
        <app-letterhead-editor [draft]="letterhead" />
        <app-rates-editor [draft]="rates" [hint]="words.t('events.rates.hotelHint')" />
      }
      @if (turningOn()) {
        <app-unrated-list [unrated]="unrated" />
      }
      @if (unrated.rows()?.length) {
        <p beside-save class="subtotal" role="status">
          <span>{{ words.t('events.rates.ticked', { count: unrated.ticked().length }) }}</span>
          <span class="muted">{{ words.t('events.rates.outdates', { count: unrated.outdatedOrders() }) }}</span>
        </p>
      }
    </app-form-page>
  `,
  styles: `
    .subtotal {
      flex-basis: 16rem;
    }
  `,
})
export class PropertyPage extends FormScreen {
  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly held = this.hotel.property();
  protected readonly unnamed = this.held?.name === '';
  protected readonly fixed = computed(() => this.hotel.eventsSoFar().length > 0);
  readonly back = this.unnamed ? undefined : '/more';

  /** A new hotel chooses its currency, and is offered the device's zone. */
  private readonly start = computed(() => {
    const latest = this.hotel.property() ?? this.held;
    return latest?.name === '' && !this.fixed()
      ? { name: '', currency: '', timezone: zoneName(Intl.DateTimeFormat().resolvedOptions().timeZone) }
      : latest;
  });
  protected readonly form = {
    name: textField(INPUTS.Property.name, () => this.start()?.name),
    currency: textField(INPUTS.Property.currency, () => this.start()?.currency),
    timezone: textField(INPUTS.Property.timezone, () => this.start()?.timezone),
  };
  protected readonly guarantees = {
    guaranteeDays: countField(INPUTS.Property.guaranteeDays, () => this.hotel.property()?.guaranteeDays),
    oversetPercent: percentField(INPUTS.Property.oversetPercent, this.words.speaker(), () => {
      const percent = this.hotel.property()?.oversetPercent ?? '0';
      return percent === '0' ? '' : percent;
    }),
  };
  protected readonly guaranteeFields = Object.values(this.guarantees);
  protected readonly usesGuarantees = computed(() => this.guaranteeFields.some((field) => field.typed() !== ''));
  protected readonly letterhead = new LetterheadDraft();
  protected readonly rates = new RatesDraft(() => this.hotel.property()?.rates, this.words.speaker());
  protected readonly turningOn = computed(() => !this.hotel.property()?.rates && this.rates.charged.typed());
  protected readonly unrated = new UnratedEvents(this.turningOn);

  protected readonly currencies = computed(() => {
    const names = new Intl.DisplayNames(this.words.speaker().locale, { type: 'currency' });
    // A hotel keeps a currency that has since been withdrawn.
    const codes = [...new Set([...CURRENCIES, this.start()?.currency ?? ''])].filter((code) => code !== '');
    return [
      { value: '', label: message('shell.choose') },
      ...codes.map((code) => ({ value: code, label: `${code} · ${names.of(code)}` })),
    ];
  });
  // The rest are abbreviations and old aliases, some of which ignore summer time.
  protected readonly zones = computed(() =>
    zoneNames()
      .filter(
        (zone) =>
          /^(UTC$|(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/)/.test(zone) ||
          zone === this.start()?.timezone,
      )
      .map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') })),
  );

  constructor() {
    super();
    effect(() => {
      for (const { control } of [this.form.currency, this.form.timezone]) if (this.fixed()) control.disable();
    });
  }

  private inputs() {
    const { name, currency, timezone } = this.form;
    return this.fixed() && !currency.changed() && !timezone.changed() ? { name } : this.form;
  }

  protected fields(): AnyField[] {
    return [
      ...Object.values(this.inputs()),
      ...this.guaranteeFields,
      ...this.letterhead.fields,
      ...this.rates.fields(),
    ];
  }

  protected save(): Promise<unknown> {
    const rates = this.rates.value();
    const fields = {
      ...fieldsToSend(this.inputs(), this.unnamed),
      ...fieldsToSend(this.guarantees, false),
      ...(this.rates.changed() && { rates }),
    };
    const changes = this.held ? changeTo('Property', this.held, fields) : [];
    const ofEvents = rates && this.turningOn() ? this.unrated.saves(rates) : [];
    return this.connection.save(
      { title: message('events.property.title'), changes },
      this.letterhead.save(),
      ...ofEvents,
    );
  }
}
