// The whole of an import but its writing, for the app and the command line alike.
import type { Kind } from '../columns';
import type { Answers } from '../read/conventions';
import type { Question } from '../read/problems';
import { type Reading, readRows } from '../read/read-rows';
import type { Table } from '../read/table';
import { type Destination, type Plan, Planning } from './plan';
import { planBookings } from './plan-bookings';
import { planMenu, planRequirements, planVenues } from './plan-catalogue';

/** It has no saves while it has a problem or a question. */
export interface Preview extends Plan {
  questions: Question[];
}

const PLANNERS: { [K in Kind]: (planning: Planning, rows: Reading<K>['rows']) => Promise<void> } = {
  venues: planVenues,
  menu: planMenu,
  requirements: planRequirements,
  bookings: planBookings,
};

const byRow = (a: { row?: number }, b: { row?: number }) => (a.row ?? 0) - (b.row ?? 0);

export async function previewImport<K extends Kind>(
  table: Table<K>,
  answers: Answers,
  hotel: Destination,
): Promise<Preview> {
  const planning = new Planning(hotel, table.headings);
  const { plan, property } = planning;
  const { rows, questions, problems, notes } = readRows(table, { ...answers, currency: property.currency });
  Object.assign(plan, { problems, notes });
  // The rows that wait on a question are missing, so a plan for the others would mislead.
  if (questions.length === 0) await PLANNERS[table.kind](planning, rows);
  plan.entries.sort(byRow);
  plan.problems.sort(byRow);
  return { ...plan, questions, saves: plan.problems.length > 0 ? [] : plan.saves };
}
