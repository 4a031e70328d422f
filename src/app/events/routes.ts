import type { Routes } from '@angular/router';
import { formRoute } from '../guards';

export const bookingPage = () => import('../booking/booking-page').then((file) => file.BookingPage);

export const EVENT_SCREENS: Routes = [
  { path: '', loadComponent: () => import('./event-page').then((file) => file.EventPage) },
  { path: 'history', loadComponent: () => import('./history-page').then((file) => file.HistoryPage) },
  formRoute('edit', bookingPage, 'eventId'),
  formRoute('menu', () => import('../booking/menu-page').then((file) => file.MenuPage), 'eventId'),
  formRoute(
    'requirements',
    () => import('../booking/requirements-page').then((file) => file.RequirementsPage),
    'eventId',
  ),
];
