import type { Row } from '../../rules/records/records';
import { clockOf, type LocalSpan } from '../../rules/time/property-time';
import { formatted, type Words } from '../../words/message';
import { type CatalogueEntity, entryName } from '../data/hotel';
import type { Choice } from '../ui/field-input';

/** A deactivated entry leaves the picker, unless the field already has it. */
export const pickable = <Entry extends Row<CatalogueEntity>>(
  rows: Entry[],
  inUse: (string | null | undefined)[] = [],
) => rows.filter((row) => row.active || inUse.includes(row.id));

export const choiceOf = (row: Row<CatalogueEntity>): Choice => ({ value: row.id, label: entryName(row) });

/** Tells a function from the event's others. */
export const functionLabel = (name: string, venue: string, when: LocalSpan | undefined): Words =>
  formatted('dots', [
    ...(when
      ? [
          formatted('day', clockOf(when.localStart).date),
          formatted('hours', { localStart: when.localStart, localEnd: when.localEnd }),
        ]
      : []),
    name,
    venue,
  ]);
