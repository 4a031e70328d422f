import type { AnyField } from '../../ui/field';
import type { DraftList } from '../draft-list';
import type { LineDraft } from './line-draft';

const SHARED = ['customName', 'unitPrice', 'department', 'time'] as const;

/** One item on its way to several functions. A tick adds its line at once, so Save never misses one. */
export class Batch {
  /** Holds what is typed once for all of the lines. It is not saved itself. */
  readonly pattern: LineDraft;
  private readonly added = new Set<LineDraft>();

  constructor(
    private readonly list: DraftList<LineDraft>,
    private readonly newLine: (blockId: string | null) => LineDraft,
  ) {
    this.pattern = this.newLine(null);
    for (const name of SHARED) {
      this.pattern.fields[name]?.control.valueChanges.subscribe((typed) => {
        for (const line of this.added) line.fields[name]?.control.setValue(typed);
      });
    }
  }

  lineFor(blockId: string | null): LineDraft | undefined {
    return this.list.drafts().find((line) => this.added.has(line) && line.fields.blockId.value() === blockId);
  }

  addFor(blockId: string | null): void {
    const line = this.newLine(blockId);
    for (const name of SHARED) line.fields[name]?.control.setValue(this.pattern.fields[name]?.typed() ?? '');
    this.added.add(line);
    this.list.add(line);
  }

  /** A half-typed time reaches the lines as no time, so it has to be caught here. A department is asked for once. */
  fields(): AnyField[] {
    const { time, department } = this.pattern.fields;
    const anyUndecided = this.list.drafts().some((line) => this.added.has(line) && line.fields.department?.problem());
    return department && anyUndecided ? [department, time] : [time];
  }
}
