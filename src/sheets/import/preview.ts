// The whole of an import but its writing, for the app and the command line alike.
import type { Kind } from '../columns';
import type { Answers } from '../read/conventions';
import { placeOf } from '../read/places';
import { type Reading, readRows } from '../read/read-rows';
import type { Table } from '../read/table';
import { type Destination, type Plan, Planning } from './plan';
import { planBookings } from './plan-bookings';
import { planMenu, planRequirements, planVenues } from './plan-catalogue';

/** It has no saves while it has a problem or a question. */
export type Preview = Plan;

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
  const planning = new Planning(hotel, table, answers);
  const { plan, property } = planning;
  const { rows, ...findings } = readRows(table, { ...answers, currency: property.currency });
  Object.assign(plan, findings);
  // The rows that wait on a question are missing or unsettled, so a plan for the others would mislead.
  if (plan.questions.length === 0) await PLANNERS[table.kind](planning, rows);
  const placed = <Found extends { row?: number }>(list: Found[]) =>
    list.sort(byRow).map((found) => ({ ...found, ...(found.row && placeOf(table.sheets, found.row)) }));
  return {
    ...plan,
    entries: placed(plan.entries),
    problems: placed(plan.problems),
    questions: placed(plan.questions),
    demoted: placed(plan.demoted),
    saves: plan.problems.length + plan.questions.length > 0 ? [] : plan.saves,
  };
}
