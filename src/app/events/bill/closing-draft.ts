// What is typed on closing an event, and the event as that would leave it.
import { computed, type Signal, signal, untracked } from '@angular/core';
import { take } from 'rxjs';
import { isOnConsumption, untypedQuantity } from '../../../rules/billing/billed-quantity';
import { changeTo, type Target } from '../../../rules/records/changes';
import type { BookedFile } from '../../../rules/records/event-file';
import { INPUTS } from '../../../rules/records/inputs';
import type { Change, Line, Row } from '../../../rules/records/records';
import { remembered } from '../../../rules/records/remembered';
import { message } from '../../../words/message';
import type { Speaker } from '../../../words/speaker';
import { DraftList } from '../../booking/draft-list';
import { type AnyField, countField, type Field } from '../../ui/field';
import { newTarget } from '../../ui/new-target';
import { AdjustmentDraft } from './adjustment-draft';

type CountField = Field<number | null>;

const byId = <Held extends Target>(rows: readonly Held[]) => new Map(rows.map((row) => [row.id, row]));

export class ClosingDraft {
  /** Only closing needs every consumed quantity. Until then, what is known can be saved. */
  readonly needsConsumption = signal(false);
  readonly adjustments: DraftList<AdjustmentDraft, Row<'Adjustment'>> = new DraftList(
    'Adjustment',
    () => this.held().adjustments,
    (row) => this.adjustmentDraft(row),
  );

  private readonly heldBlocks = computed(() => byId(this.held().blocks));
  private readonly heldLines = computed(() => byId<Line>([...this.held().menu, ...this.held().requirements]));
  /** A long event has hundreds, so each is made when it is first shown, and counts once something is typed in it. */
  private readonly made = new Map<string, CountField>();
  private readonly typedIn = signal<ReadonlyMap<string, CountField>>(new Map());

  private readonly counted = computed(() => {
    const { event, blocks } = this.held();
    return { event, blocks: blocks.map((block) => ({ ...block, actual: this.typedOr(block, block.actual) })) };
  });

  readonly file = computed((): BookedFile => {
    const held = this.held();
    const billed = <Some extends Line>(line: Some): Some => {
      const billedQuantity = this.typedOr(line, line.billedQuantity);
      return billedQuantity === line.billedQuantity ? line : { ...line, billedQuantity };
    };
    return {
      ...held,
      blocks: this.counted().blocks,
      menu: held.menu.map(billed),
      requirements: held.requirements.map(billed),
      adjustments: this.adjustments.drafts().flatMap(({ id, version, value }, position) => {
        const adjusted = value();
        return adjusted ? { id, version, position, eventId: held.event.id, ...adjusted } : [];
      }),
    };
  });

  constructor(
    private readonly held: Signal<BookedFile>,
    private readonly speaker: Speaker,
  ) {}

  actual({ id }: Target): CountField {
    return this.fieldFor(id, () => countField(INPUTS.VenueBlock.actual, () => this.heldBlocks().get(id)?.actual));
  }

  /** Shows what will be billed, and follows the actual count until a quantity is typed. */
  quantity({ id }: Target): CountField {
    return this.fieldFor(id, () => {
      const line = () => this.heldLines().get(id);
      const field = countField(INPUTS.EventMenuLine.billedQuantity, () => this.givenQuantity(line()));
      field.entryStands = true;
      field.alsoCheck = () => {
        const held = this.needsConsumption() && line();
        return held && isOnConsumption(held) && field.value() === null ? message('bill.close.uncounted') : undefined;
      };
      return field;
    });
  }

  addAdjustment(): AdjustmentDraft {
    const draft = this.adjustmentDraft(newTarget());
    this.adjustments.add(draft);
    return draft;
  }

  wasTypedIn({ id }: Target): boolean {
    return this.typedIn().has(id);
  }

  /** Those that can have a problem, and are still part of the event. */
  countFields(): AnyField[] {
    const { blocks, menu, requirements } = this.held();
    return [
      ...blocks.filter((block) => this.wasTypedIn(block)).map((block) => this.actual(block)),
      ...[...menu, ...requirements]
        .filter((line) => this.wasTypedIn(line) || isOnConsumption(line))
        .map((line) => this.quantity(line)),
    ];
  }

  changes(): Change[] {
    const { event, blocks, menu, requirements } = this.file();
    const ofLines = (entity: 'EventMenuLine' | 'EventRequirement', lines: Line[]) =>
      lines
        .filter((line) => line !== this.heldLines().get(line.id))
        .flatMap((line) => changeTo(entity, line, { billedQuantity: line.billedQuantity }));
    return [
      ...blocks
        .filter(({ id, actual }) => actual !== this.heldBlocks().get(id)?.actual)
        .flatMap((block) => changeTo('VenueBlock', block, { actual: block.actual })),
      ...ofLines('EventMenuLine', menu),
      ...ofLines('EventRequirement', requirements),
      ...this.adjustments.changes(event.id),
    ];
  }

  private givenQuantity(line: Line | undefined): number | null {
    if (!line) return null;
    return line.billedQuantity ?? (isOnConsumption(line) ? null : untypedQuantity(line, this.counted()));
  }

  private adjustmentDraft(target: Target): AdjustmentDraft {
    return new AdjustmentDraft(target, () => this.held().adjustments.find(({ id }) => id === target.id), this.speaker);
  }

  private fieldFor(id: string, make: () => CountField): CountField {
    return remembered(this.made, id, () => {
      const field = untracked(make);
      field.control.valueChanges
        .pipe(take(1))
        .subscribe(() => this.typedIn.update((all) => new Map(all).set(id, field)));
      return field;
    });
  }

  /** What cannot be read yet leaves the stored value standing. */
  private typedOr({ id }: Target, stored: number | null): number | null {
    const field = this.typedIn().get(id);
    const typed = field?.entered() ? field.value() : undefined;
    return typed === undefined ? stored : typed;
  }
}
