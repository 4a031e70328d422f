import { signal } from '@angular/core';
import { changeTo, type FieldsToSend, type Target } from '../../rules/records/changes';
import type { Change } from '../../rules/records/records';
import type { AnyField } from '../ui/field';

type PartEntity = 'VenueBlock' | 'EventMenuLine' | 'EventRequirement';

export interface Draft extends Target {
  fields: Record<string, AnyField>;
  toSend(): { [E in PartEntity]: FieldsToSend<E> }[PartEntity];
}

export const anyProblem = (fields: AnyField[]): boolean => fields.some((field) => field.problem());

/** An event's blocks or lines while they are being edited. */
export class DraftList<D extends Draft> {
  readonly drafts;

  constructor(
    private readonly entity: PartEntity,
    private readonly initial: D[],
  ) {
    this.drafts = signal(initial);
  }

  add(...added: D[]): void {
    this.drafts.update((drafts) => [...drafts, ...added]);
  }

  remove(draft: D): void {
    this.drafts.update((drafts) => drafts.filter((other) => other !== draft));
  }

  fields(): AnyField[] {
    return this.drafts().flatMap(({ fields }) => Object.values(fields));
  }

  addedOrRemoved(): boolean {
    return (
      this.drafts().length !== this.initial.length ||
      this.drafts().some((draft, index) => draft !== this.initial[index])
    );
  }

  /** The stored ones that saving would remove. */
  removed(): D[] {
    return this.initial.filter((draft) => draft.version > 0 && !this.drafts().includes(draft));
  }

  changes(eventId: string): Change[] {
    return [
      ...this.removed().flatMap((draft) => changeTo(this.entity, draft, { deleted: true })),
      ...this.drafts().flatMap((draft) =>
        changeTo(this.entity, draft, { ...draft.toSend(), ...(draft.version === 0 && { eventId }) }),
      ),
    ];
  }
}
