import { ChangeDetectionStrategy, Component, computed, inject, input, output, untracked } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { addDays, isSupportedDate } from '../../../rules/time/property-time';
import { message } from '../../../words/message';
import { Language } from '../../data/language';
import { Dialogs } from '../../ui/dialogs';
import { anyProblem } from '../draft-list';
import { type BlockDraft, inTimeOrder } from './block-draft';
import { BlockFields } from './block-fields';
import { BlockRow } from './block-row';
import { BlockWarnings } from './block-warnings';
import type { Addition, ScheduleDraft } from './schedule-draft';
import { settleLines } from './settle-lines';

const FURTHER_DAYS = [1, 2, 3, 4, 5, 6];

/** One block as plain inputs, or several as rows by day, of which one at a time is open. */
@Component({
  selector: 'app-schedule-editor',
  imports: [IonButton, BlockFields, BlockRow, BlockWarnings],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './schedule-editor.html',
  styleUrl: './schedule-editor.css',
})
export class ScheduleEditor {
  readonly schedule = input.required<ScheduleDraft>();
  readonly saving = input.required<boolean>();
  /** False while only the form's first screenful is drawn, which ends at the venue. */
  readonly whole = input.required<boolean>();
  /** The selector of what should have the focus once the screen has been redrawn. */
  readonly focusWanted = output<string>();

  protected readonly words = inject(Language);
  private readonly dialogs = inject(Dialogs);

  // Sorted anew only when a row is added, removed, opened, closed or moved by a colleague, so that none moves while
  // its times are typed.
  protected readonly days = computed(() => {
    const blocks = this.schedule().blocks.drafts();
    this.schedule().open();
    for (const block of blocks) block.storedStart();
    return untracked(() => {
      const sorted = inTimeOrder(blocks);
      return [...new Set(sorted.map((block) => block.place().date))].map((date) => ({
        date,
        valid: isSupportedDate(date),
        blocks: sorted.filter((block) => block.place().date === date),
      }));
    });
  });

  protected toggle(block: BlockDraft): void {
    const { open } = this.schedule();
    open.set(open() === block ? undefined : block);
    this.show(block);
  }

  protected addBlank(): void {
    const last = this.schedule().open() ?? this.schedule().blocks.drafts().at(-1);
    if (last) this.addAndOpen(this.schedule().blankAfter(last));
  }

  protected duplicate(block: BlockDraft): void {
    if (this.areComplete([block])) this.addAndOpen(this.schedule().copyOf(block));
  }

  protected repeatDay(date: string): void {
    const blocks = this.schedule().blocks.drafts();
    void this.repeat(blocks.filter((block) => block.place().date === date));
  }

  protected async repeat(blocks: BlockDraft[]): Promise<void> {
    const [first] = blocks;
    if (!first || !this.areComplete(blocks)) return;
    const days = await this.dialogs.choose(
      message('forms.repeat.function'),
      FURTHER_DAYS.map((count) => ({
        value: count,
        text: message('forms.repeat.days', { count, last: addDays(first.place().date, count) }),
      })),
    );
    if (!days) return;
    const repeats = this.schedule().repeatsOf(blocks, days);
    if (!repeats[0]) return this.dialogs.tell(message('forms.notAdded'), message('forms.repeat.nothing'));
    if (!this.add(repeats)) return;
    this.schedule().open.set(undefined);
    this.show(repeats[0].block);
  }

  protected async remove(block: BlockDraft): Promise<void> {
    const schedule = this.schedule();
    if (!(await settleLines(schedule, block, this.dialogs))) return;
    const rows = this.days().flatMap(({ blocks }) => blocks);
    const neighbour = rows[rows.indexOf(block) + 1] ?? rows[rows.indexOf(block) - 1];
    schedule.blocks.remove(block);
    schedule.open.set(undefined);
    if (neighbour) this.show(neighbour);
  }

  /** A mistake is shown before it can be multiplied. */
  private areComplete(blocks: BlockDraft[]): boolean {
    const schedule = this.schedule();
    const faulty = blocks.find((block) => anyProblem(schedule.fieldsOf(block)));
    if (!faulty) return true;
    for (const field of schedule.fieldsOf(faulty)) field.control.markAsTouched();
    schedule.open.set(faulty);
    this.focusWanted.emit(`[id="${faulty.id}"] [aria-invalid="true"]`);
    return false;
  }

  private add(additions: Addition[]): boolean {
    const problem = this.schedule().add(additions);
    if (problem) void this.dialogs.tell(message('forms.notAdded'), problem);
    return !problem;
  }

  private addAndOpen(addition: Addition): void {
    if (this.add([addition])) this.toggle(addition.block);
  }

  private show(block: BlockDraft): void {
    this.focusWanted.emit(`[id="${block.id}"] button`);
  }
}
