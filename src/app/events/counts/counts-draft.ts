import { computed, type Signal, untracked } from '@angular/core';
import { blockOf, expectedCount, headCount } from '../../../rules/booking/functions';
import { followedBy, hasGuarantee } from '../../../rules/booking/guarantees';
import { changeTo } from '../../../rules/records/changes';
import { type EventFile, eventFile } from '../../../rules/records/event-file';
import { INPUTS } from '../../../rules/records/inputs';
import type { Change, Line, Row } from '../../../rules/records/records';
import { remembered } from '../../../rules/records/remembered';
import { trialSave } from '../../booking/trial-save';
import type { Hotel } from '../../data/hotel';
import { type AnyField, countField, type Field } from '../../ui/field';
import { FunctionCounts } from './function-counts';

/** A line that does not follow the head count, with its quantity to edit. */
export interface LooseLine {
  line: Line;
  quantity: Field<number>;
}

/** A function as saving would leave it, or with no `counts`, the whole event. */
export interface CountGroup {
  counts?: FunctionCounts;
  block?: Row<'VenueBlock'>;
  following: Row<'EventMenuLine'>[];
  loose: LooseLine[];
}

/** Makes each value once, outside the computation that first asks for it. */
const kept = <Value>(values: Map<string, Value>, id: string, make: () => Value): Value =>
  remembered(values, id, () => untracked(make));

/** An event's counts while they are edited. A trial save says which lines follow them. */
export class CountsDraft {
  private readonly countsById = new Map<string, FunctionCounts>();
  private readonly quantities = new Map<string, Field<number>>();

  readonly functions = computed(() =>
    this.file().blocks.map((block) =>
      kept(this.countsById, block.id, () => new FunctionCounts(block, this.file, this.hotel)),
    ),
  );
  private readonly countChanges = computed(() => this.functions().flatMap((counts) => counts.changes()));
  /** The event under the typed counts, before any typed quantity. */
  readonly recounted = computed(() => this.tried(this.countChanges()));
  private readonly lines = computed(() => {
    const { menu, requirements } = this.recounted();
    return new Map([...menu, ...requirements].map((line): [string, Line] => [line.id, line]));
  });

  readonly groups = computed((): CountGroup[] => {
    const { event, blocks } = this.recounted();
    if (!event) return [];
    const groups = new Map<string | undefined, CountGroup>(
      this.functions().map((counts, index) => [
        counts.block().id,
        { counts, block: blocks[index], following: [], loose: [] },
      ]),
    );
    const wholeEvent: CountGroup = { following: [], loose: [] };
    for (const line of this.lines().values()) {
      const group = groups.get(blockOf(line, blocks)?.id) ?? wholeEvent;
      const isTyped = this.quantities.get(line.id)?.entered();
      if (!isTyped && 'menuItemId' in line && followedBy(line, { blocks, event })) group.following.push(line);
      else if (isTyped || this.mayNeedChanging(line, group, event))
        group.loose.push({ line, quantity: this.quantityOf(line) });
    }
    return [...groups.values(), ...(wholeEvent.loose.length > 0 ? [wholeEvent] : [])];
  });

  constructor(
    private readonly file: Signal<EventFile>,
    private readonly hotel: Hotel,
  ) {}

  fields(): AnyField[] {
    return this.groups().flatMap(({ counts, loose }) => [
      ...(counts?.fields() ?? []),
      ...loose.map(({ quantity }) => quantity),
    ]);
  }

  changes(): Change[] {
    const { menu, requirements } = this.file();
    const typed = (entity: 'EventMenuLine' | 'EventRequirement', line: Line) => {
      const field = this.quantities.get(line.id);
      const quantity = field?.entered() ? field.value() : undefined;
      return quantity === undefined ? [] : changeTo(entity, line, { quantity });
    };
    return [
      ...this.countChanges(),
      ...menu.flatMap((line) => typed('EventMenuLine', line)),
      ...requirements.flatMap((line) => typed('EventRequirement', line)),
    ];
  }

  /** The event as Save would leave it. */
  outcome(): EventFile {
    const isTyped = this.groups().some(({ loose }) => loose.some(({ quantity }) => quantity.entered()));
    return isTyped ? this.tried(this.changes()) : this.recounted();
  }

  /** Any per-person line may. Once a count has moved, so may the rest of the menu, and chairs that stood at the old one. */
  private mayNeedChanging(line: Line, { counts, block }: CountGroup, event: Row<'Event'>): boolean {
    if ('menuItemId' in line && line.perPerson) return true;
    if (!counts || !block) return false;
    const [was, is] = [headCount(counts.block(), this.file().event ?? event), headCount(block, event)];
    if ('menuItemId' in line) return was !== is || hasGuarantee(block);
    return line.quantity !== is && [was, expectedCount(block, event)].includes(line.quantity);
  }

  private quantityOf(line: Line): Field<number> {
    return kept(this.quantities, line.id, () => {
      const field = countField(INPUTS.EventMenuLine.quantity, () => (this.lines().get(line.id) ?? line).quantity);
      field.entryStands = true;
      return field;
    });
  }

  private tried(changes: Change[]): EventFile {
    const file = this.file();
    const written = changes.length > 0 && trialSave(this.hotel, changes);
    if (!written || !file.event) return file;
    const held = this.hotel.recordsOf(file.event.id) ?? [];
    return eventFile([...new Map([...held, ...written].map((record) => [record.id, record])).values()]);
  }
}
