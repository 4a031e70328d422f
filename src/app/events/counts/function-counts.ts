import { computed, type Signal, signal } from '@angular/core';
import { expectedCount } from '../../../rules/booking/functions';
import { usualSet } from '../../../rules/booking/guarantees';
import { changeTo } from '../../../rules/records/changes';
import type { EventFile } from '../../../rules/records/event-file';
import { INPUTS } from '../../../rules/records/inputs';
import type { Change, Row } from '../../../rules/records/records';
import type { Hotel } from '../../data/hotel';
import { type AnyField, countField, type Field } from '../../ui/field';

type Inputs = { expected: Field<number> } & Record<'guaranteed' | 'setFor', Field<number | null>>;

/** One function's three counts while they are edited. */
export class FunctionCounts {
  readonly block: Signal<Row<'VenueBlock'>>;
  /** A congress has dozens of functions, so the inputs of each are made when they are first asked for. */
  private made: Inputs | undefined;
  private readonly hadInput = signal(false);

  constructor(
    opened: Row<'VenueBlock'>,
    private readonly file: Signal<EventFile>,
    private readonly hotel: Hotel,
  ) {
    this.block = computed(() => file().blocks.find(({ id }) => id === opened.id) ?? opened);
  }

  get expected(): Inputs['expected'] {
    return this.inputs.expected;
  }

  get guaranteed(): Inputs['guaranteed'] {
    return this.inputs.guaranteed;
  }

  get setFor(): Inputs['setFor'] {
    return this.inputs.setFor;
  }

  fields(): AnyField[] {
    return [this.expected, this.guaranteed, this.setFor];
  }

  /** The stored guarantee and the typed one, if that is lower or none. */
  lowered(): { was: number; is: number | null } | undefined {
    const [was, is] = [this.block().guaranteed, this.guaranteed.value()];
    return was !== null && is !== undefined && (is ?? 0) < was ? { was, is } : undefined;
  }

  /** What cannot be read yet is left out, so that the rest can be tried. */
  changes(): Change[] {
    if (!this.hadInput() || ![this.expected, this.guaranteed, this.setFor].some((field) => field.entered())) return [];
    const [block, { event, blocks }] = [this.block(), this.file()];
    const [pax, guaranteed, setFor] = [this.expected.value(), this.guaranteed.value(), this.setFor.value()];
    const expects = pax !== undefined && this.expected.changed();
    const guarantees = guaranteed !== undefined && this.guaranteed.changed();
    // An only function's expected count is the event's pax, unless it has its own.
    const isEventPax = blocks.length === 1 && block.pax === null;
    return [
      ...(event && expects && isEventPax ? changeTo('Event', event, { pax }) : []),
      ...changeTo('VenueBlock', block, {
        ...(expects && !isEventPax && { pax }),
        ...(guarantees && { guaranteed }),
        // The rules leave a set alone only if it is sent.
        ...(setFor !== undefined && (setFor !== block.setFor || (guarantees && this.setFor.entered())) && { setFor }),
      }),
    ];
  }

  private get inputs(): Inputs {
    if (this.made) return this.made;
    this.made = {
      expected: countField(INPUTS.Event.pax, () => {
        const { event } = this.file();
        return event && expectedCount(this.block(), event);
      }),
      guaranteed: countField(INPUTS.VenueBlock.guaranteed, () => this.block().guaranteed),
      setFor: countField(INPUTS.VenueBlock.setFor, () => this.offeredSet()),
    };
    this.made.setFor.entryStands = true;
    for (const { control } of Object.values(this.made)) control.valueChanges.subscribe(() => this.hadInput.set(true));
    return this.made;
  }

  /** A new guarantee fills in an empty set, and takes along one that stood at the usual figure. */
  private offeredSet(): number | null {
    const [{ guaranteed, setFor }, typed, property] = [this.block(), this.guaranteed.value(), this.hotel.property()];
    if (!property || typed === undefined || typed === guaranteed) return setFor;
    return setFor === null || setFor === usualSet(guaranteed, property) ? usualSet(typed, property) : setFor;
  }
}
