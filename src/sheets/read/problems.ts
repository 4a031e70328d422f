import { message, type Words } from '../../rules/words/message';
import type { Topic } from './conventions';

export interface Problem {
  row?: number;
  /** The column's header, as the file has it. */
  header?: string;
  message: Words;
}

/** Asked about the first cell of a column that reads two ways. */
export interface Question extends Problem {
  topic: Topic;
}

export function describeProblem({ row, header, message: problem }: Problem): Words {
  if (row === undefined) return problem;
  return header === undefined
    ? message('sheets.table.atRow', { row: String(row), problem })
    : message('sheets.table.atCell', { row: String(row), column: header, problem });
}
