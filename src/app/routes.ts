import type { Route, Routes } from '@angular/router';
import { mayAdminister, mayBook } from '../rules/permissions';
import { DiaryPage } from './diary/diary-page';
import { confirmLeaving, holding, only, openEvent, signedIn, signedOut } from './guards';
import { Home } from './home';

const form = (path: string, loadComponent: Route['loadComponent'], editedId?: string): Route => ({
  path,
  loadComponent,
  canActivate: [holding(editedId)],
  canDeactivate: [confirmLeaving],
});

const bookingPage = () => import('./events/booking-page').then((file) => file.BookingPage);
const entryPage = () => import('./admin/entry-page').then((file) => file.EntryPage);

const TABS: Routes = [
  { path: '', pathMatch: 'full', redirectTo: 'diary' },
  { path: 'diary', canActivate: [only(mayBook)], component: DiaryPage },
  {
    path: 'events',
    canActivate: [only(mayBook)],
    loadComponent: () => import('./events/events-page').then((file) => file.EventsPage),
  },
  { path: 'approvals', loadComponent: () => import('./orders/approvals-page').then((file) => file.ApprovalsPage) },
  {
    path: 'forecast',
    canActivate: [only(mayBook)],
    loadComponent: () => import('./forecast/forecast-page').then((file) => file.ForecastPage),
  },
  { path: 'more', loadComponent: () => import('./more/more-page').then((file) => file.MorePage) },
];

const EVENT_SCREENS: Routes = [
  { path: '', loadComponent: () => import('./events/event-page').then((file) => file.EventPage) },
  { path: 'history', loadComponent: () => import('./events/history-page').then((file) => file.HistoryPage) },
  form('edit', bookingPage, 'eventId'),
  form('menu', () => import('./events/menu-page').then((file) => file.MenuPage), 'eventId'),
  form('requirements', () => import('./events/requirements-page').then((file) => file.RequirementsPage), 'eventId'),
];

const ADMIN_SCREENS: Routes = [
  form('property', () => import('./admin/property-page').then((file) => file.PropertyPage)),
  ...['venues', 'menu-items', 'requirement-items', 'event-types', 'users'].map((catalogue) => ({
    path: catalogue,
    data: { catalogue },
    children: [
      { path: '', loadComponent: () => import('./admin/catalogue-page').then((file) => file.CataloguePage) },
      form('new', entryPage),
      form(':id', entryPage, 'id'),
    ],
  })),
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
      { path: '', component: Home, children: TABS },
      { path: 'book', canActivate: [only(mayBook)], children: [form('', bookingPage)] },
      { path: 'event/:eventId', canActivate: [only(mayBook), openEvent], children: EVENT_SCREENS },
      {
        path: 'order/:eventId/:orderId',
        canActivate: [openEvent],
        canDeactivate: [confirmLeaving],
        loadComponent: () => import('./orders/order-page').then((file) => file.OrderPage),
      },
      {
        path: 'month/:month',
        canActivate: [only(mayBook)],
        loadComponent: () => import('./forecast/month-page').then((file) => file.MonthPage),
      },
      { path: 'unsent', loadComponent: () => import('./more/unsent-page').then((file) => file.UnsentPage) },
      form('password', () => import('./more/password-page').then((file) => file.PasswordPage)),
      { path: 'admin', canActivate: [only(mayAdminister)], children: ADMIN_SCREENS },
    ],
  },
  { path: '**', redirectTo: '' },
];
