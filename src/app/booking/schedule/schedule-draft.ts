import { computed, type Signal, signal } from '@angular/core';
import { headCount } from '../../../rules/booking/functions';
import type { EventFile } from '../../../rules/records/event-file';
import type { Change } from '../../../rules/records/records';
import type { StoredStatus } from '../../../rules/records/vocabulary';
import { addDays } from '../../../rules/time/property-time';
import { type Message, message, type Words } from '../../../words/message';
import type { Hotel } from '../../data/hotel';
import type { AnyField } from '../../ui/field';
import { anyProblem, DraftList } from '../draft-list';
import { limitPassed } from '../limit-passed';
import { BlockDraft, type Place } from './block-draft';
import { type CarriedLine, CarriedLines } from './carried-lines';

/** The event as saving would leave it. Its pax is 0 until one has been typed. */
export interface TypedEvent {
  id: string;
  status: StoredStatus;
  pax: number;
}

/** A block that is about to be added, with the lines that it gets copies of. */
export interface Addition {
  block: BlockDraft;
  lines: CarriedLine[];
}

const slotOf = ({ venueId, date, startTime, endTime }: Place): string => [venueId, date, startTime, endTime].join();

/** An event's functions while the booking form edits them. */
export class ScheduleDraft {
  readonly blocks;
  readonly lines;
  /** The one of several that is open for editing. */
  readonly open = signal<BlockDraft | undefined>(undefined);
  readonly several = computed((): boolean => this.blocks.drafts().length > 1);
  readonly placements = computed(() => this.blocks.drafts().flatMap((block) => block.placement() ?? []));
  /** Says why the event's pax may not be the head count. */
  readonly paxHint = computed((): Words => {
    const figure = this.blocks
      .drafts()
      .find((block) => block.guaranteed() !== null)
      ?.guaranteed();
    if (!figure) return '';
    return this.several() ? message('counts.overridesSome') : message('counts.overrides', { figure });
  });

  constructor(
    readonly event: Signal<TypedEvent>,
    file: Signal<EventFile>,
    blanks: BlockDraft[],
    private readonly hotel: Hotel,
  ) {
    this.blocks = new DraftList(
      'VenueBlock',
      () => file().blocks,
      (block) => BlockDraft.of(block, hotel),
      blanks,
    );
    this.lines = new CarriedLines(file, hotel);
    // An only function stays open if a colleague adds a second.
    if (!this.several()) this.open.set(this.blocks.drafts()[0]);
  }

  fields(): AnyField[] {
    return [...this.blocks.fields(), ...this.lines.fields()];
  }

  fieldsOf(block: BlockDraft): AnyField[] {
    return [...Object.values(block.fields), ...this.lines.timedIn(block.id).map(({ time }) => time)];
  }

  headCountOf(block: BlockDraft | undefined): number {
    return headCount(block && { pax: block.pax(), guaranteed: block.guaranteed() }, this.event());
  }

  /** Opens the first function that has a problem, unless the open one has. */
  openFaulty(): void {
    const faulty = [this.open() ?? [], this.blocks.drafts()].flat().find((block) => anyProblem(this.fieldsOf(block)));
    if (faulty) this.open.set(faulty);
  }

  /** It has no venue yet, because the same one at the same time would only charge the rental twice. */
  blankAfter(block: BlockDraft): Addition {
    return { block: new BlockDraft({ ...block.place(), venueId: '' }, this.hotel), lines: [] };
  }

  copyOf(block: BlockDraft, date = block.place().date): Addition {
    return { block: block.copyOn(date), lines: this.lines.of(block.id) };
  }

  /** Leaves out what a day already has in that room at that time, so that repeating twice doubles nothing. */
  repeatsOf(blocks: BlockDraft[], days: number): Addition[] {
    const taken = new Set(this.blocks.drafts().map((block) => slotOf(block.place())));
    return Array.from({ length: days }, (_, index) => index + 1).flatMap((later) =>
      blocks.flatMap((block) => {
        const date = addDays(block.place().date, later);
        return taken.has(slotOf({ ...block.place(), date })) ? [] : this.copyOf(block, date);
      }),
    );
  }

  /** Adds all of them, or none and says why. */
  add(additions: Addition[]): Message | undefined {
    const lines = additions.flatMap((addition) => addition.lines).length;
    const problem = limitPassed({
      blocks: this.blocks.drafts().length + additions.length,
      lines: lines && this.lines.all().length + lines,
      // One more is for the event's own fields.
      changes: this.changes().length + additions.length + lines + 1,
    });
    if (problem) return problem;
    this.blocks.add(...additions.map(({ block }) => block));
    for (const { block, lines } of additions) this.lines.copy(lines, block.id);
    return undefined;
  }

  /** Points out the lines that still have the time which they had before the function's hours changed. */
  timesToCheck(block: BlockDraft): Message[] {
    if (!block.hoursChanged()) return [];
    const lines = this.lines.timedIn(block.id).flatMap(({ name, time }) => {
      const kept = !time.changed() && time.value();
      return kept ? message('forms.block.timedLine', { item: name, time: kept }) : [];
    });
    return lines.length > 0 ? [message('forms.block.timedLines', { name: block.title(), lines })] : [];
  }

  changes(): Change[] {
    const blocks = this.blocks.drafts();
    return [
      ...this.blocks.changes(this.event().id),
      ...this.lines.changes(this.several(), (blockId) => this.headCountOf(blocks.find(({ id }) => id === blockId))),
    ];
  }
}
