import { ChangeDetectionStrategy, Component, computed, effect, inject, signal, untracked } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { IonTabBar } from '@ionic/angular/ion-tab-bar';
import { IonTabButton } from '@ionic/angular/ion-tab-button';
import { IonTabs } from '@ionic/angular/ion-tabs';
import { NavController } from '@ionic/angular/nav-controller';
import {
  barChartOutline,
  calendarOutline,
  ellipsisHorizontalSharp,
  fileTrayOutline,
  readerOutline,
} from 'ionicons/icons';
import { type NoticeTab, tabOf } from '../rules/notices/notice';
import { mayBook } from '../rules/records/permissions';
import { Hotel } from './data/hotel';
import { Language } from './data/language';

@Component({
  selector: 'app-home',
  imports: [IonIcon, IonTabs, IonTabBar, IonTabButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-tabs (ionTabsWillChange)="current.set($event.tab)">
      <ion-tab-bar slot="bottom" mode="ios">
        @for (tab of tabs(); track tab.path) {
          <ion-tab-button [tab]="tab.path" [href]="'/' + tab.path" [class.current]="tab.path === current()">
            <ion-icon aria-hidden="true" [sanitize]="false" [icon]="tab.icon" />
            <span>{{ words.t(tab.label) }}</span>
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
      margin: 0 0 2px;
      font-size: 1.375rem;
    }
    .current {
      box-shadow: inset 0 3px var(--ink);
      font-weight: 600;
    }
    .count {
      position: absolute;
      inset: 0.3rem auto auto calc(50% + 0.45rem);
      min-width: 1.125rem;
      padding: 0 0.25rem;
      background: var(--danger);
      color: var(--ground);
      font-weight: 600;
      line-height: 1.125rem;
    }
    @media (min-width: 64rem) {
      ion-tabs {
        flex-direction: row-reverse;
      }
      ion-tab-bar {
        --border: 0;
        flex-direction: column;
        justify-content: start;
        width: 6rem;
        height: auto;
        border-right: 1px solid var(--ink);
      }
      ion-tab-button {
        flex: none;
        width: 100%;
        height: 4.5rem;
      }
      .current {
        background: var(--pressed);
        box-shadow: inset 3px 0 var(--ink);
      }
    }
  `,
})
export class Home {
  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);

  protected readonly current = signal('');
  protected readonly tabs = computed(() => {
    const { hotel } = this;
    const books = mayBook(hotel.me().role);
    const count = (tab: NoticeTab) => hotel.notices().filter(({ kind }) => tabOf(kind) === tab).length;
    const tabs = [
      { path: 'diary', label: 'shell.tab.diary', icon: calendarOutline, shown: books, waiting: 0 },
      { path: 'events', label: 'shell.tab.events', icon: readerOutline, shown: books, waiting: count('events') },
      {
        path: 'approvals',
        label: 'shell.tab.approvals',
        icon: fileTrayOutline,
        shown: true,
        waiting: count('approvals'),
      },
      { path: 'forecast', label: 'shell.tab.forecast', icon: barChartOutline, shown: books, waiting: 0 },
      { path: 'more', label: 'shell.tab.more', icon: ellipsisHorizontalSharp, shown: true, waiting: 0 },
    ] as const;
    return tabs.filter(({ shown }) => shown);
  });

  constructor() {
    const navigation = inject(NavController);
    const unnamed = computed(() => this.hotel.property()?.name === '');
    // The property arrives with the first sync, after the route guards have run.
    effect(() => {
      if (unnamed() && this.hotel.isAdmin())
        untracked(() => void navigation.navigateRoot('/admin/property', { replaceUrl: true }));
    });
  }
}
