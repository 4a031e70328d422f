import type { Routes } from '@angular/router';
import { formRoute } from './guards';

export const bookingPage = () => import('./booking/booking-page').then((file) => file.BookingPage);
const linesPage = () => import('./booking/lines/lines-page').then((file) => file.LinesPage);
const paymentPage = () => import('./events/payments/payment-page').then((file) => file.PaymentPage);

export const EVENT_SCREENS: Routes = [
  { path: '', loadComponent: () => import('./events/detail/event-page').then((file) => file.EventPage) },
  { path: 'history', loadComponent: () => import('./events/history/history-page').then((file) => file.HistoryPage) },
  formRoute('move', () => import('./events/dates/move-page').then((file) => file.MovePage), 'eventId'),
  formRoute('copy', () => import('./events/dates/copy-page').then((file) => file.CopyPage), 'eventId'),
  formRoute('counts', () => import('./events/counts/counts-page').then((file) => file.CountsPage), 'eventId'),
  formRoute('rates', () => import('./events/rates/rates-page').then((file) => file.RatesPage), 'eventId'),
  { path: 'client', loadComponent: () => import('./events/client-page').then((file) => file.ClientPage) },
  formRoute(
    'follow-up',
    () => import('./events/follow-up/follow-up-page').then((file) => file.FollowUpPage),
    'eventId',
  ),
  {
    path: 'payments',
    loadComponent: () => import('./events/payments/payments-page').then((file) => file.PaymentsPage),
  },
  formRoute('payments/schedule', paymentPage, 'eventId'),
  formRoute('payments/record', paymentPage, 'eventId'),
  formRoute('payments/receive/:paymentId', paymentPage, 'paymentId'),
  formRoute('payments/edit/:paymentId', paymentPage, 'paymentId'),
  formRoute('minimum', () => import('./events/bill/minimum-page').then((file) => file.MinimumPage), 'eventId'),
  formRoute('close', () => import('./events/bill/close-page').then((file) => file.ClosePage), 'eventId'),
  { path: 'bill/:billId', loadComponent: () => import('./events/bill/bill-page').then((file) => file.BillPage) },
  formRoute('edit', bookingPage, 'eventId'),
  formRoute('menu', linesPage, 'eventId'),
  formRoute('requirements', linesPage, 'eventId'),
];
