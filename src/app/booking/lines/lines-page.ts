import { NgTemplateOutlet } from '@angular/common';
import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { sum } from '../../../rules/money/money';
import { changeTo } from '../../../rules/records/changes';
import { INPUTS } from '../../../rules/records/inputs';
import type { Change, Row } from '../../../rules/records/records';
import { message } from '../../../words/message';
import { Connection } from '../../data/connection';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { type AnyField, fieldsToSend, textField } from '../../ui/field';
import type { Choice } from '../../ui/field-input';
import { FormPage } from '../../ui/form-page';
import { FormScreen } from '../../ui/form-screen';
import { functionLabel } from '../choices';
import { anyProblem, DraftList } from '../draft-list';
import { lapseRefusals } from '../lapsing-refusal';
import { limitPassed } from '../limit-passed';
import { editedEvent } from '../routed-event';
import { SaveNotes } from '../save-notes';
import { Batch } from './batch';
import { BatchPanel } from './batch-panel';
import { CataloguePicker } from './catalogue-picker';
import { DietaryNote } from './dietary-note';
import { LineDraft, type LineItem } from './line-draft';
import { LineFields } from './line-fields';
import { LINE_KINDS } from './line-kinds';

const WHOLE_EVENT: Choice = { value: '', label: message('terms.wholeEvent') };

/** An event's menu or its requirements: priced lines by function, a running subtotal and one save. */
@Component({
  selector: 'app-lines-page',
  imports: [IonButton, FormPage, LineFields, CataloguePicker, BatchPanel, DietaryNote, NgTemplateOutlet],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './lines-page.html',
  styles: `
    h2 .muted {
      display: block;
      padding-bottom: 0.25rem;
      font-family: var(--ion-font-family);
      font-weight: 400;
    }
  `,
})
export class LinesPage extends FormScreen {
  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly saveNotes = inject(SaveNotes);
  private readonly event = editedEvent();
  protected readonly file = this.event.file;
  readonly back = this.event.url;

  protected readonly part = inject(ActivatedRoute).routeConfig?.path as keyof typeof LINE_KINDS;
  protected readonly kind = LINE_KINDS[this.part];
  protected readonly lines = new DraftList(
    this.kind.entity,
    (): (Row<'EventMenuLine'> | Row<'EventRequirement'>)[] => this.file()[this.part],
    (line) => new LineDraft(line, this.file, this.hotel),
  );
  protected readonly dietaryNote = textField(INPUTS.Event.dietaryNote, () => this.file().event?.dietaryNote);
  /** The item whose functions are being chosen. */
  protected readonly batch = signal<Batch | undefined>(undefined);

  protected readonly offers = computed(() => this.kind.offers(this.hotel));
  protected readonly chosen = computed(() => this.lines.drafts().map(({ itemId }) => itemId));
  protected readonly subtotal = computed(() => sum(this.lines.drafts().map((line) => line.amount())));
  protected readonly several = computed(() => this.file().blocks.length > 1);
  protected readonly functions = computed(() => [
    WHOLE_EVENT,
    ...this.file().blocks.map((block) => this.choiceOf(block)),
  ]);
  protected readonly groups = computed(() => {
    const lines = this.lines.drafts();
    const linesOf = (blockId?: string) => lines.filter((line) => line.block()?.id === blockId);
    const groups = this.several()
      ? [
          { id: '', title: WHOLE_EVENT.label, about: '', lines: linesOf() },
          ...this.file().blocks.map((block) => {
            const venue = this.hotel.nameOf(block.venueId);
            const about = functionLabel('', block.name && venue, block);
            return { id: block.id, title: block.name || venue, about, lines: linesOf(block.id) };
          }),
        ]
      : [{ id: '', title: message('forms.line.selected'), about: '', lines }];
    return groups.filter((group) => group.lines.length > 0);
  });

  constructor() {
    super();
    lapseRefusals(this.attempt, this.hotel, () => this.changes());
  }

  private choiceOf(block: Row<'VenueBlock'>): Choice {
    return { value: block.id, label: functionLabel(block.name, this.hotel.nameOf(block.venueId), block) };
  }

  protected add(item: LineItem, itemId: string | null): void {
    const newLine = (blockId: string | null) => LineDraft.adding(item, blockId, this.file, this.hotel);
    if (this.batch()?.pattern.itemId === itemId) this.batch.set(undefined);
    else if (this.several()) {
      this.batch.set(new Batch(this.lines, newLine));
      if (itemId === null) this.focus('app-batch-panel input');
    } else if (this.hasRoom()) {
      const line = newLine(null);
      this.lines.add(line);
      if (itemId === null) this.focus(`[id="${line.id}"] .name input`);
      else if (line.rentedTwice()) this.showRentalOffer(line);
    }
  }

  protected toggle(batch: Batch, blockId: string | null): void {
    const line = batch.lineFor(blockId);
    if (line) this.lines.remove(line);
    else if (this.hasRoom()) batch.addFor(blockId);
  }

  protected finish(batch: Batch): void {
    for (const field of batch.fields()) field.control.markAsTouched();
    if (anyProblem(batch.fields())) return this.focus('app-batch-panel [aria-invalid="true"]');
    this.batch.set(undefined);
    const rentedTwice = this.file()
      .blocks.map(({ id }) => batch.lineFor(id))
      .find((line) => line?.rentedTwice());
    if (rentedTwice) this.showRentalOffer(rentedTwice);
    else this.focus(`[id="${batch.pattern.itemId ?? 'add-custom'}"]`);
  }

  /** A new line is out of sight above the catalogue, and saving this one unseen would charge for the room twice. */
  private showRentalOffer(line: LineDraft): void {
    this.focus(`[id="${line.id}"] .rental input`);
  }

  /** A line that is given another function is drawn anew under that one's heading. */
  protected follow(line: LineDraft): void {
    this.focus(`[id="${line.id}"] app-disclosure ion-button`);
  }

  private hasRoom(): boolean {
    const others = this.file()[this.part === 'menu' ? 'requirements' : 'menu'];
    const problem = limitPassed({
      lines: others.length + this.lines.drafts().length + 1,
      changes: this.changes().length + 1,
    });
    if (problem) void this.dialogs.tell(message('forms.notAdded'), problem);
    return !problem;
  }

  private changes(): Change[] {
    const cleared = new Set(
      this.lines.drafts().flatMap((line) => (line.clearsRental.typed() && line.rentedTwice()) || []),
    );
    const { event } = this.file();
    return [
      ...(event ? changeTo('Event', event, fieldsToSend({ dietaryNote: this.dietaryNote }, false)) : []),
      ...[...cleared].flatMap((block) => changeTo('VenueBlock', block, { rentalPrice: '0.00' })),
      ...this.lines.changes(this.event.id),
    ];
  }

  protected fields(): AnyField[] {
    const clearings = this.lines.drafts().flatMap((line) => (line.rentedTwice() ? line.clearsRental : []));
    return [this.dietaryNote, ...this.lines.fields(), ...clearings, ...(this.batch()?.fields() ?? [])];
  }

  protected override changed(): boolean {
    return super.changed() || this.lines.addedOrRemoved();
  }

  protected async save(): Promise<void> {
    const eventId = this.event.id;
    const notes = await this.connection.save({
      eventId,
      title: message(`forms.${this.part}.save`, { name: this.hotel.nameOf(eventId) }),
      changes: this.changes(),
    });
    this.saveNotes.tell(eventId, notes);
  }
}
