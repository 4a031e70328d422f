import { ChangeDetectionStrategy, Component, computed, effect, inject, Injector, untracked } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { IonTabBar } from '@ionic/angular/ion-tab-bar';
import { IonTabButton } from '@ionic/angular/ion-tab-button';
import { IonTabs } from '@ionic/angular/ion-tabs';
import { NavController } from '@ionic/angular/nav-controller';
import { barChartOutline, calendarOutline, ellipsisHorizontal, fileTrayOutline, readerOutline } from 'ionicons/icons';
import { mayBook } from '../rules/records/permissions';
import { Hotel } from './data/hotel';
import { waitingFor } from './orders/order-lists';

@Component({
  selector: 'app-home',
  imports: [IonTabs, IonTabBar, IonTabButton, IonIcon],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-tabs>
      <ion-tab-bar slot="bottom">
        @for (tab of tabs(); track tab.path) {
          <ion-tab-button [tab]="tab.path" [href]="'/' + tab.path">
            <ion-icon [icon]="tab.icon" aria-hidden="true" />
            <span>{{ tab.label }}</span>
            @if (tab.waiting) {
              <span class="count">{{ tab.waiting }}</span>
            }
          </ion-tab-button>
        }
      </ion-tab-bar>
    </ion-tabs>
  `,
  styles: `
    ion-tab-bar {
      --background: var(--ground);
      --border: 1px solid var(--ink);
      --color: var(--muted);
      --color-selected: var(--ink);
      height: 3.5rem;
    }
    ion-tab-button {
      --padding-start: 0;
      --padding-end: 0;
      font-size: min(0.75rem, 3.7vw);
      letter-spacing: 0;
    }
    ion-icon {
      font-size: 1.375rem;
      margin: 0 0 2px;
    }
    .tab-selected {
      box-shadow: inset 0 3px var(--ink);
      font-weight: 700;
    }
    .count {
      position: absolute;
      inset: 0.3rem auto auto calc(50% + 0.45rem);
      min-width: 1.125rem;
      padding: 0 0.25rem;
      background: var(--danger);
      color: var(--ground);
      font-weight: 700;
      line-height: 1.125rem;
    }
  `,
})
export class Home {
  private readonly hotel = inject(Hotel);

  protected readonly tabs = computed(() => {
    const { hotel } = this;
    const books = mayBook(hotel.me().role);
    const [notices, orders] = hotel.complete()
      ? [hotel.notices(), waitingFor(hotel.me(), hotel.view().summaries, hotel.today())]
      : [];
    return [
      { path: 'diary', label: 'Diary', icon: calendarOutline, shown: books },
      { path: 'events', label: 'Events', icon: readerOutline, shown: books, waiting: notices?.length },
      { path: 'approvals', label: 'Approvals', icon: fileTrayOutline, shown: true, waiting: orders?.length },
      { path: 'forecast', label: 'Forecast', icon: barChartOutline, shown: books },
      { path: 'more', label: 'More', icon: ellipsisHorizontal, shown: true },
    ].filter(({ shown }) => shown);
  });

  constructor() {
    const navigation = inject(NavController);
    const role = computed(() => this.hotel.me().role);
    const unnamed = computed(() => this.hotel.property()?.name === '');
    // The property arrives with the first sync, after the route guards have run.
    effect(() => {
      if (unnamed() && this.hotel.isAdmin())
        untracked(() => void navigation.navigateRoot('/admin/property', { replaceUrl: true }));
    });

    const injector = inject(Injector);
    effect(() => {
      if (!this.hotel.complete() || !mayBook(role())) return;
      // If this cannot be fetched, the Forecast only opens more slowly.
      import('./forecast/rehearsal').then(
        ({ rehearseForecast }) => rehearseForecast(injector),
        () => undefined,
      );
    });
  }
}
