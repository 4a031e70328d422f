import type { Routes } from '@angular/router';
import { mayAdminister, mayBook, mayManage } from '../rules/records/permissions';
import { DiaryPage } from './diary/diary-page';
import { bookingPage, EVENT_SCREENS } from './event-routes';
import { confirmLeaving, formRoute, only, openEvent, signedIn, signedOut } from './guards';
import { Home } from './home';

const closurePage = () => import('./admin/closures/closure-page').then((file) => file.ClosurePage);

const TABS: Routes = [
  { path: '', pathMatch: 'full', redirectTo: 'diary' },
  { path: 'diary', ...only(mayBook), component: DiaryPage },
  {
    path: 'events',
    ...only(mayBook),
    loadComponent: () => import('./events/events-page').then((file) => file.EventsPage),
  },
  { path: 'approvals', loadComponent: () => import('./orders/approvals-page').then((file) => file.ApprovalsPage) },
  {
    path: 'forecast',
    ...only(mayBook),
    loadComponent: () => import('./forecast/forecast-page').then((file) => file.ForecastPage),
  },
  { path: 'more', loadComponent: () => import('./more/more-page').then((file) => file.MorePage) },
];

export const ROUTES: Routes = [
  {
    path: 'sign-in',
    canActivate: [signedOut],
    loadComponent: () => import('./sign-in/sign-in-page').then((file) => file.SignInPage),
  },
  {
    path: '',
    canActivate: [signedIn],
    children: [
      // Each route that is tried in vain costs an exception, and all the tabs are tried for any address.
      { path: 'event/:eventId', ...only(mayBook, openEvent), children: EVENT_SCREENS },
      { path: '', component: Home, children: TABS },
      { path: 'book', ...only(mayBook), children: [formRoute('', bookingPage)] },
      {
        path: 'find',
        ...only(mayBook),
        loadComponent: () => import('./diary/find-room-page').then((file) => file.FindRoomPage),
      },
      {
        path: 'to-do',
        ...only(mayBook),
        loadComponent: () => import('./events/to-do/to-do-page').then((file) => file.ToDoPage),
      },
      {
        path: 'closure',
        ...only(mayManage),
        children: [formRoute('new', closurePage), formRoute(':id', closurePage, 'id')],
      },
      {
        path: 'order/:eventId/:orderId',
        canActivate: [openEvent],
        canDeactivate: [confirmLeaving],
        loadComponent: () => import('./orders/order-page').then((file) => file.OrderPage),
      },
      {
        path: 'month/:month',
        ...only(mayBook),
        loadComponent: () => import('./forecast/month-page').then((file) => file.MonthPage),
      },
      {
        path: 'month-end',
        ...only(mayBook),
        loadComponent: () => import('./forecast/month-end/month-end-page').then((file) => file.MonthEndPage),
      },
      {
        path: 'month-end/events',
        ...only(mayBook),
        loadComponent: () => import('./forecast/month-end/figure-page').then((file) => file.FigurePage),
      },
      { path: 'unsent', loadComponent: () => import('./more/unsent-page').then((file) => file.UnsentPage) },
      {
        path: 'recover',
        ...only(mayBook),
        loadComponent: () => import('./recovery/recovery-page').then((file) => file.RecoveryPage),
      },
      formRoute('password', () => import('./more/password-page').then((file) => file.PasswordPage)),
      { path: 'calendar', loadComponent: () => import('./more/calendar-page').then((file) => file.CalendarPage) },
      {
        path: 'admin',
        ...only(mayAdminister),
        loadChildren: () => import('./admin-routes').then((file) => file.ADMIN_SCREENS),
      },
    ],
  },
  { path: '**', redirectTo: '' },
];
