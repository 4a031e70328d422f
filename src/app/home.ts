import { ChangeDetectionStrategy, Component, computed, effect, inject, untracked } from '@angular/core';
import { IonTabBar } from '@ionic/angular/ion-tab-bar';
import { IonTabButton } from '@ionic/angular/ion-tab-button';
import { IonTabs } from '@ionic/angular/ion-tabs';
import { NavController } from '@ionic/angular/nav-controller';
import { type NoticeTab, tabOf } from '../rules/notices/notice';
import { mayBook } from '../rules/records/permissions';
import { Hotel } from './data/hotel';
import { Language } from './ui/language';

const ICONS = {
  calendar: 'M3.5 5.5h17v15h-17zM3.5 10h17M8 3v4M16 3v4M7 13.5h2m2 0h2m2 0h2M7 17h2m2 0h2',
  page: 'M5 3h14v18H5zM8.5 8h7M8.5 12h7M8.5 16h4',
  tray: 'M3 13l3-8h12l3 8v6.5H3zM3 13h5.5l1 2.5h5l1-2.5H21',
  bars: 'M3.5 3v17.5H21M7.5 17.5v-6h2.5v6zM12.5 17.5V8H15v9.5zM17.5 17.5v-13H20v13z',
  dots: 'M4.5 11h2v2h-2zM11 11h2v2h-2zM17.5 11h2v2h-2z',
};

@Component({
  selector: 'app-home',
  imports: [IonTabs, IonTabBar, IonTabButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-tabs>
      <ion-tab-bar slot="bottom">
        @for (tab of tabs(); track tab.path) {
          <ion-tab-button [tab]="tab.path" [href]="'/' + tab.path">
            <svg viewBox="0 0 24 24" aria-hidden="true"><path [attr.d]="tab.icon" /></svg>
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
    svg {
      width: 1.375rem;
      margin-bottom: 2px;
      fill: none;
      stroke: currentColor;
      stroke-width: 1.5;
    }
    .tab-selected {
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
      .tab-selected {
        background: var(--pressed);
        box-shadow: inset 3px 0 var(--ink);
      }
    }
  `,
})
export class Home {
  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);

  protected readonly tabs = computed(() => {
    const { hotel } = this;
    const books = mayBook(hotel.me().role);
    const count = (tab: NoticeTab) => hotel.notices().filter(({ kind }) => tabOf(kind) === tab).length;
    const tabs = [
      { path: 'diary', label: 'shell.tab.diary', icon: ICONS.calendar, shown: books, waiting: 0 },
      { path: 'events', label: 'shell.tab.events', icon: ICONS.page, shown: books, waiting: count('events') },
      {
        path: 'approvals',
        label: 'shell.tab.approvals',
        icon: ICONS.tray,
        shown: true,
        waiting: count('approvals'),
      },
      { path: 'forecast', label: 'shell.tab.forecast', icon: ICONS.bars, shown: books, waiting: 0 },
      { path: 'more', label: 'shell.tab.more', icon: ICONS.dots, shown: true, waiting: 0 },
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
