import { INPUTS } from '../../../rules/records/inputs';
import { type AnyField, type Field, optionalField } from '../../ui/field';
import type { DraftList } from '../draft-list';
import type { LineDraft } from './line-draft';

const SHARED = ['customName', 'unitPrice', 'department', 'category'] as const;

/** One item on its way to several functions. A tick adds its line at once, so Save never misses one. */
export class Batch {
  /** Holds what is typed once for all of the lines. It is not saved itself. */
  readonly pattern: LineDraft;
  /** Each line, with the input for its time that stands beside its tick. */
  private readonly added = new Map<LineDraft, Field<string | null>>();
  /** The lines that had no time, and take the pattern's for as long as it is being typed. */
  private readonly untimed = new Set<LineDraft>();

  constructor(
    private readonly list: Pick<DraftList<LineDraft, never>, 'drafts' | 'add'>,
    private readonly newLine: (blockId: string | null) => LineDraft,
  ) {
    this.pattern = this.newLine(null);
    for (const name of SHARED) {
      this.pattern.fields[name]?.control.valueChanges.subscribe((typed) => {
        for (const line of this.added.keys()) line.fields[name]?.control.setValue(typed);
      });
    }
    this.pattern.fields.perPerson?.control.valueChanges.subscribe((typed) => {
      for (const line of this.added.keys()) line.fields.perPerson?.control.setValue(typed);
    });
    this.pattern.fields.time.control.valueChanges.subscribe((typed) => {
      for (const line of this.added.keys()) if (line.fields.time.typed() === '') this.untimed.add(line);
      for (const line of this.untimed) line.fields.time.control.setValue(typed);
    });
  }

  lineFor(blockId: string | null): LineDraft | undefined {
    return this.list.drafts().find((line) => this.added.has(line) && line.fields.blockId.value() === blockId);
  }

  timeFor(blockId: string | null): Field<string | null> | undefined {
    const line = this.lineFor(blockId);
    return line && this.added.get(line);
  }

  /** The lines of this item that the event had before. */
  earlierLines(): LineDraft[] {
    const { itemId } = this.pattern;
    return this.list.drafts().filter((line) => itemId !== null && line.itemId === itemId && !this.added.has(line));
  }

  addFor(blockId: string | null): void {
    const line = this.newLine(blockId);
    for (const name of [...SHARED, 'time'] as const)
      line.fields[name]?.control.setValue(this.pattern.fields[name]?.typed() ?? '');
    line.fields.perPerson?.control.setValue(!!this.pattern.fields.perPerson?.typed());
    // The line's own input may be on screen too, and two inputs cannot share a control.
    const time = optionalField(INPUTS.EventMenuLine.time, line.fields.time.typed);
    time.control.valueChanges.subscribe((typed) => {
      this.untimed.delete(line);
      line.fields.time.control.setValue(typed);
    });
    this.untimed.clear();
    this.added.set(line, time);
    this.list.add(line);
  }

  /** A half-typed time reaches the lines as no time, so it has to be caught here. A department is asked for once. */
  fields(): AnyField[] {
    const { time, department } = this.pattern.fields;
    const anyUndecided = this.list.drafts().some((line) => this.added.has(line) && line.fields.department?.problem());
    const times = [time, ...this.list.drafts().flatMap((line) => this.added.get(line) ?? [])];
    return department && anyUndecided ? [department, ...times] : times;
  }
}
