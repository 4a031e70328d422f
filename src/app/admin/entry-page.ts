import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { changeTo, type Target } from '../../rules/records/changes';
import { mayAdminister, mayBook } from '../../rules/records/permissions';
import type { Role } from '../../rules/records/vocabulary';
import { formatted, message } from '../../words/message';
import { Disclosure } from '../booking/disclosure';
import { Clock } from '../data/clock';
import { Connection } from '../data/connection';
import { entryName, Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { type AnyField, fieldsToSend, flagField } from '../ui/field';
import { FieldInput } from '../ui/field-input';
import { FormPage } from '../ui/form-page';
import { FormScreen } from '../ui/form-screen';
import { newTarget } from '../ui/new-target';
import type { EntryInput } from './catalogues';
import { VenueClosures } from './closures/venue-closures';
import { EntryField } from './entry-field';
import { HandOver } from './hand-over';
import { routedCatalogue } from './routed-catalogue';

@Component({
  selector: 'app-entry-page',
  imports: [IonButton, Disclosure, FormPage, EntryField, FieldInput, VenueClosures],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-form-page [heading]="heading" [screen]="this">
      @for (input of shown(); track input.name) {
        @if (!input.further) {
          <app-entry-field [name]="input.name" [input]="input" />
        }
        @if (input.retired?.(); as retired) {
          <ion-button fill="outline" (mousedown)="$event.preventDefault()" (click)="reactivate(retired)">
            {{ words.t('events.property.reactivate', { name: retired.name }) }}
          </ion-button>
        }
      }
      @if (handOver.events(); as events) {
        @if (events.length > 0) {
          <app-field
            kind="select"
            [label]="words.t('sales.handOver.label', { count: events.length })"
            [field]="handOver.heir"
            [choices]="handOver.choices()"
            [hint]="words.t('sales.handOver.hint')"
          />
        }
      } @else {
        <p class="message caution" role="status">{{ words.t('sales.handOver.loading') }}</p>
      }
      @if (catalogue.further; as further) {
        <app-disclosure #more [label]="further.label" [fields]="furtherFields()" [filled]="usesFurther" />
        @for (input of shown(); track input.name) {
          @if (input.further && more.open()) {
            <app-entry-field [name]="input.name" [input]="input" />
          }
        }
      }
      @if (venueId) {
        <app-venue-closures [venueId]="venueId" />
      }
    </app-form-page>
  `,
})
export class EntryPage extends FormScreen {
  private readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly clock = inject(Clock);
  protected readonly words = inject(Language);
  protected readonly catalogue = routedCatalogue();
  private readonly id = inject(ActivatedRoute).snapshot.paramMap.get('id');
  private readonly held = this.catalogue.rows(this.hotel).find(({ id }) => id === this.id);
  private readonly latest = computed(
    () => this.catalogue.rows(this.hotel).find(({ id }) => id === this.id) ?? this.held,
  );
  private readonly target = this.held ?? newTarget();
  protected readonly venueId = this.catalogue.entity === 'Venue' ? this.held?.id : undefined;
  readonly back = this.catalogue.url;
  protected readonly heading = message(`admin.${this.held ? 'edit' : 'new'}.${this.catalogue.entity}`);
  protected readonly usesFurther = this.catalogue.further?.inUse(this.held, this.hotel) ?? false;

  private readonly active = flagField(() => this.latest()?.active ?? true);
  private readonly inputs: Record<string, EntryInput> = {
    ...this.catalogue.inputs(this.latest, {
      hotel: this.hotel,
      id: this.target.id,
      active: this.active.typed,
      now: () => this.clock.ticks().toISOString(),
    }),
    active: {
      field: this.active,
      kind: 'flag',
      hint: message(this.catalogue.entity === 'User' ? 'admin.user.activeHint' : 'admin.activeHint'),
      hidden: () => !this.held,
    },
  };
  protected readonly shown = computed(() =>
    Object.entries(this.inputs).flatMap(([name, input]) => (input.hidden?.() ? [] : { ...input, name })),
  );
  protected readonly furtherFields = computed(() =>
    this.shown().flatMap(({ further, field }) => (further ? field : [])),
  );
  protected readonly handOver = new HandOver(this.target.id, () => {
    const role = this.inputs['role']?.field.value() as Role | undefined;
    return !!this.held && !!role && (!this.active.typed() || !mayBook(role));
  });

  protected fields(): AnyField[] {
    return [...this.shown().map(({ field }) => field), ...this.handOver.fields()];
  }

  savesDirectly(): boolean {
    const password = this.inputs['password'];
    return !!password && (!this.held || password.field.changed());
  }

  private toSend(): Record<string, unknown> {
    return fieldsToSend(Object.fromEntries(this.shown().map(({ name, field }) => [name, field])), !this.held);
  }

  /** An admin cannot undo their own deactivation or demotion. The last one is refused, and so is not asked. */
  protected override async mayProceed(): Promise<boolean> {
    const admins = this.hotel.users().filter(({ active, role }) => active && mayAdminister(role));
    if (this.id !== this.hotel.me().id || admins.length < 2) return true;
    const fields = this.toSend();
    const leaves = fields['active'] === false;
    if (!leaves && !('role' in fields)) return true;
    return this.dialogs.confirm({
      header: message(leaves ? 'shell.ownAccount.deactivate' : 'shell.ownAccount.demote'),
      message: message(leaves ? 'shell.ownAccount.deactivated' : 'shell.ownAccount.demoted'),
      confirm: message('shell.ownAccount.confirm'),
      decline: message('shell.leave.stay'),
    });
  }

  /** A new entry was only going to stand in for that one, so its form closes. */
  protected reactivate(retired: Target & { name: string }): Promise<void> {
    return this.attempt.run(async () => {
      await this.connection.save({
        title: message('events.property.reactivate', { name: retired.name }),
        changes: changeTo(this.catalogue.entity, retired, { active: true }),
      });
      if (this.held) return;
      this.saved = true;
      await this.leave();
    });
  }

  protected async save(): Promise<unknown> {
    const fields = this.toSend();
    // A new entry is already there if an earlier try was saved and only its reply was lost.
    const target = this.held ?? this.hotel.view().records.get(this.target.id) ?? this.target;
    const changes = changeTo(this.catalogue.entity, target, fields);
    const handOvers = await this.handOver.saves();
    if (this.savesDirectly()) {
      await this.connection.saveDirectly(changes);
      return this.connection.save(...handOvers);
    }
    const own = { title: this.held ? formatted('dots', [this.heading, entryName(this.held)]) : this.heading, changes };
    // A leaver is shut out without waiting for their events, but an admin who leaves can send nothing afterwards.
    return this.connection.save(...(this.id === this.hotel.me().id ? [...handOvers, own] : [own, ...handOvers]));
  }
}
