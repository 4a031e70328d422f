import { ChangeDetectionStrategy, Component, computed, effect, inject } from '@angular/core';
import { changeTo } from '../../rules/records/changes';
import { CURRENCIES } from '../../rules/money/currencies';
import { INPUTS } from '../../rules/records/inputs';
import { zoneName, zoneNames } from '../../rules/time/property-time';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { type AnyField, fieldsToSend, textField } from '../ui/field';
import { FieldInput } from '../ui/field-input';
import { FormPage } from '../ui/form-page';
import { FormScreen } from '../ui/form-screen';

const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });

@Component({
  selector: 'app-property-page',
  imports: [FormPage, FieldInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-form-page [heading]="unnamed ? 'Set up your hotel' : 'Property'" [screen]="this">
      <app-field label="Hotel name" hint="It heads every event order." [field]="form.name" />
      <app-field label="Currency" kind="select" [field]="form.currency" [choices]="currencies" />
      <app-field
        label="Time zone"
        kind="select"
        [field]="form.timezone"
        [choices]="zones"
        hint="Every time in the app is the hotel’s, wherever the phone is."
      />
      <p class="message">
        {{
          fixed()
            ? 'The currency and time zone are fixed, because events exist.'
            : 'The currency and time zone are fixed once the first event is booked.'
        }}
      </p>
    </app-form-page>
  `,
})
export class PropertyPage extends FormScreen {
  private readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly held = this.hotel.property();
  protected readonly unnamed = this.held?.name === '';
  protected readonly fixed = computed(() => this.hotel.events().length > 0);
  readonly back = this.unnamed ? undefined : '/more';

  /** A new hotel chooses its currency, and is offered the device's zone. */
  private readonly start =
    this.unnamed && !this.fixed()
      ? { name: '', currency: '', timezone: zoneName(Intl.DateTimeFormat().resolvedOptions().timeZone) }
      : this.held;
  protected readonly form = {
    name: textField(INPUTS.Property.name, this.start?.name),
    currency: textField(INPUTS.Property.currency, this.start?.currency),
    timezone: textField(INPUTS.Property.timezone, this.start?.timezone),
  };

  protected readonly currencies = [
    { value: '', label: 'Choose…' },
    // A hotel keeps a currency that has since been withdrawn.
    ...[...new Set([...CURRENCIES, this.start?.currency ?? ''])]
      .filter((code) => code !== '')
      .map((code) => ({
        value: code,
        label: `${code} · ${currencyNames.of(code)}`,
      })),
  ];
  // The rest are abbreviations and old aliases, some of which ignore summer time.
  protected readonly zones = zoneNames()
    .filter(
      (zone) =>
        /^(UTC$|(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/)/.test(zone) ||
        zone === this.start?.timezone,
    )
    .map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));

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
    return Object.values(this.inputs());
  }

  protected save(): Promise<unknown> {
    const changes = this.held ? changeTo('Property', this.held, fieldsToSend(this.inputs(), this.unnamed)) : [];
    return this.connection.save({ title: 'Edit the property', changes });
  }
}
