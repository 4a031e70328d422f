import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { overCapacity } from '../../../rules/booking/booking-warnings';
import { isClosed } from '../../../rules/booking/event-status';
import { headCount } from '../../../rules/booking/functions';
import { awaitingGuarantee, guaranteeDueIn, setTooLow } from '../../../rules/booking/guarantees';
import type { Target } from '../../../rules/records/changes';
import { lineName } from '../../../rules/records/record-source';
import type { Row } from '../../../rules/records/records';
import { formatted, message } from '../../../words/message';
import { lapseRefusals } from '../../booking/lapsing-refusal';
import { editedEvent } from '../../booking/routed-event';
import { SaveNotes } from '../../booking/save-notes';
import { closedCaution, currentOrderOf } from '../../booking/standing';
import { Connection } from '../../data/connection';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import type { AnyField } from '../../ui/field';
import { FieldInput } from '../../ui/field-input';
import { hasBeenPainted } from '../../ui/first-paint';
import { FormPage } from '../../ui/form-page';
import { FormScreen } from '../../ui/form-screen';
import { newTarget } from '../../ui/new-target';
import { PagedList } from '../../ui/paged-list';
import { orderRequest } from '../order-request';
import { type CountGroup, CountsDraft, type LooseLine } from './counts-draft';

/** The list is drawn a few rows at a time, so a function with more lines than this goes on in further rows. */
const LINES_PER_ROW = 4;
/** A phone shows this many functions whole, and the heading of the next. */
const FUNCTIONS_IN_SIGHT = 2;

/** Every function's expected, guaranteed and set counts, and the way from them to the order's next revision. */
@Component({
  selector: 'app-counts-page',
  imports: [IonButton, FormPage, FieldInput, PagedList],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './counts-page.html',
  styles: `
    .function {
      gap: 0.5rem;
      padding-block: 0.625rem 0.875rem;
      border-bottom: 1px solid var(--hairline);
    }
    .function.goes-on {
      padding-bottom: 0;
      border-bottom: 0;
    }
    .cluster .grow {
      display: grid;
      min-width: 9rem;
    }
    strong {
      font-weight: 600;
    }
    .function .pair {
      grid-template-columns: repeat(auto-fit, minmax(min(6rem, 100%), 1fr));
      align-items: end;
    }
    .function .lines {
      grid-template-columns: repeat(auto-fill, minmax(min(9rem, 100%), 1fr));
    }
  `,
})
export class CountsPage extends FormScreen {
  protected readonly words = inject(Language);
  protected readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly saveNotes = inject(SaveNotes);
  protected readonly routed = editedEvent();
  readonly back = this.routed.url;
  protected readonly painted = hasBeenPainted();

  private readonly draft = new CountsDraft(this.routed.file, this.hotel);
  /** The revision that the save under way is to generate. */
  private revision: Target | undefined;

  protected readonly closed = computed(() => closedCaution(this.routed.file()));
  protected readonly needsRevision = computed(() => {
    const file = this.draft.outcome();
    return !!file.event && !isClosed(file.event.status) && file.orders.length > 0 && !currentOrderOf(file);
  });

  private readonly guarantees = computed(() => {
    const file = this.draft.recounted();
    return { due: guaranteeDueIn(file, this.hotel.property(), this.hotel.today()), awaiting: awaitingGuarantee(file) };
  });

  /** A congress has dozens of functions, so each row is worded only when it is drawn. */
  protected readonly rows = computed(() =>
    this.draft.groups().flatMap((group, place) => {
      const length = Math.max(1, Math.ceil(group.loose.length / LINES_PER_ROW));
      return Array.from({ length }, (_, index) => ({
        group,
        startsInSight: place < FUNCTIONS_IN_SIGHT,
        worded: computed(() => ({
          label: this.labelOf(group),
          head: index === 0 ? this.headOf(group) : undefined,
          loose: group.loose
            .slice(index * LINES_PER_ROW, (index + 1) * LINES_PER_ROW)
            .map((line) => this.inputOf(line)),
          goesOn: index < length - 1,
        })),
      }));
    }),
  );
  protected readonly dayOf = ({ group: { block } }: { group: CountGroup }): string =>
    block ? this.words.date(block.localStart, 'full') : this.words.t('terms.wholeEvent');

  constructor() {
    super();
    lapseRefusals(this.attempt, this.hotel, () => this.draft.changes());
  }

  protected fields(): AnyField[] {
    return this.draft.fields();
  }

  protected async revise(): Promise<void> {
    if (this.revision) return;
    this.revision = newTarget();
    await this.submit();
    this.revision = undefined;
  }

  protected override async mayProceed(): Promise<boolean> {
    const changes = this.draft.functions().flatMap((counts) => {
      const [{ was, is } = {}, name] = [counts.lowered(), this.nameOf(counts.block())];
      if (was === undefined) return [];
      return is ? message('counts.lower.lowered', { name, was, is }) : message('counts.lower.cleared', { name, was });
    });
    if (changes.length === 0) return true;
    return this.dialogs.confirm({
      header: message('counts.lower.header'),
      message: message('counts.lower.message', { changes }),
      confirm: message('counts.lower.confirm'),
      decline: message('shell.leave.stay'),
    });
  }

  protected async save(): Promise<void> {
    const eventId = this.routed.id;
    const notes = await this.connection.save({
      eventId,
      title: message('counts.save', { name: this.hotel.nameOf(eventId) }),
      changes: this.draft.changes(),
    });
    this.saveNotes.tell(eventId, notes);
    // A save of its own, so that the counts stand even if a colleague's change has the order refused.
    const file = this.routed.file();
    if (this.revision && file.event) await this.connection.save(orderRequest(this.revision, file.event, file));
  }

  protected override leave(): Promise<unknown> {
    return this.revision
      ? this.navigation.navigateForward(['/order', this.routed.id, this.revision.id], { replaceUrl: true })
      : super.leave();
  }

  private labelOf(group: CountGroup): string {
    const [{ block }, day] = [group, this.dayOf({ group })];
    return block ? this.words.list([this.nameOf(block), day, this.words.hours(block)], 'commas') : day;
  }

  private headOf({ counts, block, following }: CountGroup) {
    const [{ words }, { records }, file] = [this, this.hotel.view(), this.draft.recounted()];
    const { event } = file;
    const { due, awaiting } = this.guarantees();
    const lines = following.map((line) =>
      message('counts.line', { quantity: line.quantity, item: lineName(records, line) }),
    );
    return {
      counts,
      name: block && this.nameOf(block),
      about: block && words.list([words.hours(block), block.name && this.hotel.nameOf(block.venueId)], 'dots'),
      due: due && block && awaiting.includes(block) ? due : undefined,
      warnings:
        block && event
          ? [...overCapacity(records, block, headCount(block, event)), ...setTooLow(records, block, event)]
          : [],
      following: lines.length > 0 ? message('counts.following', { lines }) : '',
    };
  }

  private inputOf({ line, quantity }: LooseLine) {
    const name = lineName(this.hotel.view().records, line);
    return { id: line.id, label: formatted('dots', [name, line.time ? formatted('time', line.time) : '']), quantity };
  }

  private nameOf({ name, venueId }: Row<'VenueBlock'>): string {
    return name || this.hotel.nameOf(venueId);
  }
}
