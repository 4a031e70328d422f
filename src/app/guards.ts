import { inject } from '@angular/core';
import { type CanActivateFn, type CanDeactivateFn, type Route, Router } from '@angular/router';
import { Connection } from './data/connection';
import { Hotel } from './data/hotel';
import { Session } from './data/session';
import { admits, homeOf, type RoleTest, RoleWatch } from './role-watch';

export const signedOut: CanActivateFn = () => !inject(Session).current || inject(Router).parseUrl('/');

/** Also waits for the first read of the local database, so that a screen can draw as soon as it opens. */
export const signedIn: CanActivateFn = () => {
  if (!inject(Session).current) return inject(Router).parseUrl('/sign-in');
  inject(RoleWatch);
  return inject(Hotel).started.then(() => true);
};

/** Keeps a route to some roles, both when it is opened and while it is open. */
export function only(may: RoleTest, ...furtherGuards: CanActivateFn[]): Route {
  const admitted = () => {
    const { role } = inject(Hotel).me();
    return may(role) || inject(Router).parseUrl(homeOf(role));
  };
  return { data: { may }, canActivate: [admitted, ...furtherGuards] };
}

export const openEvent: CanActivateFn = async ({ paramMap }) => {
  await inject(Connection).store.open(paramMap.get('eventId') ?? '');
  return true;
};

/** A form takes its starting values once, so it opens only when the record that it edits is on the device. */
const holding =
  (parameter?: string): CanActivateFn =>
  ({ paramMap }) => {
    const hotel = inject(Hotel);
    const id = parameter && paramMap.get(parameter);
    const isHeld = !id || (!!hotel.view().records.get(id) && (parameter !== 'eventId' || !!hotel.recordsOf(id)));
    return (!!hotel.property() && isHeld) || inject(Router).parseUrl('/');
  };

/** Someone whose role has lost the screen could not save it, and so is not offered to stay. */
export const confirmLeaving: CanDeactivateFn<{ mayLeave(): Promise<boolean> }> = (screen, _route, { root }) =>
  !admits(root, inject(Hotel).me().role) || screen.mayLeave();

/** `editedId` names the address's parameter that holds the id of the record being edited. */
export const formRoute = (path: string, loadComponent: Route['loadComponent'], editedId?: string): Route => ({
  path,
  loadComponent,
  canActivate: [holding(editedId)],
  canDeactivate: [confirmLeaving],
});
