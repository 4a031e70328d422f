// Records of any entity, read by their declarations.
import { declarationOf } from '../records/entities';
import type { Stored } from '../records/records';

export const valuesOf = ({ fields }: Stored): Record<string, unknown> => fields as Record<string, unknown>;

/** The ids that these fields of a record name. */
export const idsNamed = ({ entity }: Pick<Stored, 'entity'>, values: Record<string, unknown>): string[] =>
  Object.entries(values).flatMap(([field, value]) =>
    declarationOf(entity).fields[field]?.kind === 'id' && value ? (value as string | string[]) : [],
  );

/** What freezes a moment cannot be made again as it was. */
export const isMadeAfresh = ({ entity }: Pick<Stored, 'entity'>): boolean => declarationOf(entity).frozen.length > 0;
