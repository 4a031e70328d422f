import { ChangeDetectionStrategy, Component, computed, inject, linkedSignal, signal, viewChild } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { lacksConsumption } from '../../../rules/billing/billed-quantity';
import { whyNotClosable } from '../../../rules/billing/closing';
import { billDigest, billProblem, finalBillOf } from '../../../rules/billing/final-bill';
import { isClosed } from '../../../rules/booking/event-status';
import { changeTo } from '../../../rules/records/changes';
import { type BookedFile, currentBill } from '../../../rules/records/event-file';
import type { Row } from '../../../rules/records/records';
import { Refusal } from '../../../rules/records/refusal';
import { message } from '../../../words/message';
import { editedEvent } from '../../booking/routed-event';
import { Clock } from '../../data/clock';
import { Connection } from '../../data/connection';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { inSaves, type SaveRequest } from '../../data/save-request';
import { SheetView } from '../../orders/sheet-view';
import type { AnyField } from '../../ui/field';
import { FormScreen } from '../../ui/form-screen';
import { newTarget } from '../../ui/new-target';
import { Page } from '../../ui/page';
import { AdjustmentFields } from './adjustment-fields';
import { billSheet } from './bill-sheet';
import { ClosingCounts } from './closing-counts';
import { ClosingDraft } from './closing-draft';

/** Takes actual counts, consumed quantities and adjustments, which can be saved at any time, and closes the event. */
@Component({
  selector: 'app-close-page',
  imports: [IonButton, Page, SheetView, ClosingCounts, AdjustmentFields],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './close-page.html',
  styles: `
    [footer] {
      gap: 0.375rem;
    }
    .due {
      display: flex;
      flex-wrap: wrap;
      align-items: baseline;
      justify-content: space-between;
      column-gap: 0.75rem;

      b {
        font: 600 1.125rem var(--serif);
      }
    }
  `,
})
export class ClosePage extends FormScreen {
  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly now = inject(Clock).ticks;
  private readonly routed = editedEvent();
  private readonly counts = viewChild(ClosingCounts);
  readonly back = this.routed.url;

  /** The route opens only on a whole event. What it last was stands in while the hotel is downloaded anew. */
  protected readonly held = linkedSignal({
    source: this.routed.file,
    computation: (file, previous): BookedFile => (file.event ? file : previous?.value) as BookedFile,
  });
  private readonly property = linkedSignal<Row<'Property'> | undefined, Row<'Property'>>({
    source: this.hotel.property,
    computation: (property, previous) => (property ?? previous?.value) as Row<'Property'>,
  });
  protected readonly draft = new ClosingDraft(this.held, this.words.speaker());

  protected readonly isOff = computed(() => isClosed(this.held().event.status));
  protected readonly hindrance = computed(() => {
    const file = this.held();
    // This screen's own closing is no news while it slides away.
    if (currentBill(file) && !this.isSaving()) return message('bill.refused.billed', { name: file.event.name });
    return whyNotClosable(file.event, file.blocks, this.now().toISOString());
  });
  protected readonly estimated = computed(() => !this.isOff() && this.draft.file().menu.some(lacksConsumption));
  protected readonly bill = computed(() => finalBillOf(this.hotel.view().records, this.property(), this.draft.file()));

  /** Ionic takes some frames to show a screen, and every input that is made meanwhile holds that up. */
  protected readonly hasEntered = signal(false);
  /** The rest of the screen lies below the counts, so it waits until they have first been drawn. */
  protected readonly countsAreDrawn = signal(false);
  protected readonly preview = computed(
    () =>
      (this.isOff() || this.countsAreDrawn()) &&
      billSheet(this.bill(), { payments: this.held().payments }, this.words.speaker()),
  );

  ionViewDidEnter(): void {
    this.hasEntered.set(true);
  }

  protected fields(): AnyField[] {
    return [...(this.isOff() ? [] : this.draft.countFields()), ...this.draft.adjustments.fields()];
  }

  protected override changed(): boolean {
    return super.changed() || this.draft.changes().length > 0;
  }

  protected override showProblems(): boolean {
    if (this.fields().some((field) => field.problem())) this.counts()?.drawAll();
    return super.showProblems();
  }

  protected addAdjustment(): void {
    this.focus(`[data-id="${this.draft.addAdjustment().id}"] input`);
  }

  override submit(): Promise<void> {
    this.draft.needsConsumption.set(false);
    return super.submit();
  }

  protected async save(): Promise<void> {
    const saves = this.typedSaves();
    if (saves.length > 0) await this.connection.save(...saves);
  }

  protected async close(): Promise<void> {
    this.draft.needsConsumption.set(true);
    if (this.saved || this.showProblems()) return;
    await this.attempt.run(async () => {
      const [bill, { id: eventId, name }, target] = [this.bill(), this.held().event, newTarget()];
      const problem = billProblem(this.hotel.view().records, this.draft.file(), bill);
      if (problem) throw new Refusal('invalid', problem);
      const confirmed = await this.dialogs.confirm({
        header: message('bill.close.ask', { payable: bill.payable }),
        message: message('bill.close.consequence'),
        confirm: message('bill.close.action'),
        decline: message('bill.close.notYet'),
      });
      if (!confirmed) return;
      // What was typed goes in a save of its own, so that it is kept if the bill turns out to be stale.
      await this.connection.save(...this.typedSaves(), {
        eventId,
        title: message('bill.close.title', { name }),
        changes: changeTo('FinalBill', target, { eventId, seen: billDigest(bill) }),
      });
      this.saved = true;
      await this.navigation.navigateForward([this.routed.url, 'bill', target.id], { replaceUrl: true });
    });
  }

  private typedSaves(): SaveRequest[] {
    const { id: eventId, name } = this.held().event;
    return inSaves({ eventId, title: message('bill.close.typedTitle', { name }), changes: this.draft.changes() });
  }
}
