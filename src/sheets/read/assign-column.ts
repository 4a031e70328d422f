import type { Column, Kind } from '../columns';
import type { Table } from './table';

/** The table with one heading standing for a column, which no other then does; or for none. */
export const assignColumn = <K extends Kind>(table: Table<K>, index: number, column: Column | undefined): Table<K> => ({
  ...table,
  headings: table.headings.map((heading) => {
    if (heading.index === index) return { ...heading, column };
    return heading.column === column ? { ...heading, column: undefined } : heading;
  }),
});
