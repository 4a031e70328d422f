import { inject } from '@angular/core';
import { type CanActivateFn, type CanDeactivateFn, type Route, Router } from '@angular/router';
import { mayBook } from '../rules/records/permissions';
import type { Role } from '../rules/words/vocabulary';
import { Connection } from './data/connection';
import { Hotel } from './data/hotel';
import { Session } from './data/session';

export const homeOf = (role: Role): string => (mayBook(role) ? '/diary' : '/approvals');

export const signedOut: CanActivateFn = () => !inject(Session).current || inject(Router).parseUrl('/');

/** Also waits for the first read of the local database, so that a screen can draw as soon as it opens. */
export const signedIn: CanActivateFn = () =>
  inject(Session).current ? inject(Hotel).started.then(() => true) : inject(Router).parseUrl('/sign-in');

export const only =
  (may: (role: Role) => boolean): CanActivateFn =>
  () => {
    const { role } = inject(Hotel).me();
    return may(role) || inject(Router).parseUrl(homeOf(role));
  };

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
    return (!!hotel.property() && (!id || !!hotel.view().records.get(id))) || inject(Router).parseUrl('/');
  };

export const confirmLeaving: CanDeactivateFn<{ mayLeave(): Promise<boolean> }> = (screen) => screen.mayLeave();

/** `editedId` names the address's parameter that holds the id of the record being edited. */
export const formRoute = (path: string, loadComponent: Route['loadComponent'], editedId?: string): Route => ({
  path,
  loadComponent,
  canActivate: [holding(editedId)],
  canDeactivate: [confirmLeaving],
});
