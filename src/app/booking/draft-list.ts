import { computed, signal, untracked } from '@angular/core';
import { changeTo, type FieldsToSend, type Target } from '../../rules/records/changes';
import { type Change, sameItems } from '../../rules/records/records';
import type { AnyField } from '../ui/field';

type PartEntity = 'VenueBlock' | 'EventMenuLine' | 'EventRequirement' | 'Adjustment';

export interface Draft extends Target {
  fields: Record<string, AnyField>;
  toSend(): { [E in PartEntity]: FieldsToSend<E> }[PartEntity];
}

export const anyProblem = (fields: AnyField[]): boolean => fields.some((field) => field.problem());

/** An event's blocks, lines or adjustments while they are being edited. Those that a colleague adds or removes come and go. */
export class DraftList<D extends Draft, Held extends Target> {
  private readonly added;
  private readonly dropped = signal<readonly D[]>([]);
  private readonly ofHeld = new Map<string, D>();
  private readonly heldIds = computed(() => new Set(this.held().map(({ id }) => id)));

  readonly drafts = computed(
    (): D[] => {
      const added = this.added();
      for (const row of this.held()) {
        // Once the form has saved, what it added is held too.
        if (this.ofHeld.has(row.id) || added.some(({ id }) => id === row.id)) continue;
        this.ofHeld.set(
          row.id,
          untracked(() => this.draftOf(row)),
        );
      }
      // One that was changed here outlasts its removal elsewhere, so that nothing typed vanishes.
      const stays = (draft: D) =>
        this.heldIds().has(draft.id) || Object.values(draft.fields).some((field) => field.changed());
      return [
        ...[...this.ofHeld.values()].filter((draft) => !this.dropped().includes(draft) && stays(draft)),
        ...added,
      ];
    },
    { equal: sameItems },
  );

  constructor(
    private readonly entity: PartEntity,
    private readonly held: () => readonly Held[],
    private readonly draftOf: (row: Held) => D,
    /** New ones that the form opens with. */
    private readonly blanks: readonly D[] = [],
  ) {
    this.added = signal(blanks);
  }

  add(...more: D[]): void {
    this.added.update((added) => [...added, ...more]);
  }

  remove(draft: D): void {
    if (this.ofHeld.has(draft.id)) this.dropped.update((dropped) => [...dropped, draft]);
    else this.added.update((added) => added.filter((other) => other !== draft));
  }

  fields(): AnyField[] {
    return this.drafts().flatMap(({ fields }) => Object.values(fields));
  }

  addedOrRemoved(): boolean {
    return !sameItems(this.added(), this.blanks) || this.removed().length > 0;
  }

  /** The stored ones that saving would remove. */
  removed(): D[] {
    return this.dropped().filter(({ id }) => this.heldIds().has(id));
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
