/** Whose events a calendar link shows. Operations get the definite functions, whichever they ask for. */
export const CALENDAR_SCOPES = ['mine', 'all'] as const;
export type CalendarScope = (typeof CALENDAR_SCOPES)[number];

export interface CalendarStatus {
  /** Null while the user has no link. */
  scope: CalendarScope | null;
}
