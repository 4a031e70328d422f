import { afterNextRender, ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import { ActivatedRoute, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonContent } from '@ionic/angular/ion-content';
import { IonFooter } from '@ionic/angular/ion-footer';
import { IonHeader } from '@ionic/angular/ion-header';
import { IonIcon } from '@ionic/angular/ion-icon';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { IonToolbar } from '@ionic/angular/ion-toolbar';
import { NavController } from '@ionic/angular/nav-controller';
import { arrowBackSharp } from 'ionicons/icons';
import type { Words } from '../../words/message';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { afterPaint } from './after-paint';
import { SyncBanners } from './sync-banners';

/** The frame of every signed-in screen. It keeps unsent work and sync trouble in sight wherever the user is. */
@Component({
  selector: 'app-page',
  imports: [IonContent, IonFooter, IonHeader, IonIcon, IonToolbar, IonButton, SyncBanners, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'ion-page', '[class.desk]': 'wide()' },
  templateUrl: './page.html',
  styleUrl: './page.css',
})
export class Page {
  protected readonly words = inject(Language);
  readonly heading = input.required<Words>();
  /** Where Back leads when the screen was opened by its address. Tabs have none. */
  readonly back = input<string>();
  /** For a screen that fills the window, with no footer, and does its own scrolling. */
  readonly fills = input(false);
  /** For a screen that sets its content side by side where there is room. */
  readonly wide = input(false);
  readonly loading = input(false);
  /** Why the footer's last action failed. */
  readonly problem = input<Words>('');
  /** Times and amounts mean nothing until the property has arrived, so most screens wait for it. */
  readonly needsProperty = input(true);

  protected readonly backIcon = arrowBackSharp;
  protected readonly hotel = inject(Hotel);
  protected readonly connection = inject(Connection);
  private readonly content = viewChild.required(IonContent);
  private readonly outlet = inject(IonRouterOutlet);
  private readonly navigation = inject(NavController);
  private readonly eventId = inject(ActivatedRoute).snapshot.paramMap.get('eventId');

  /** An event's screens wait for all of its records, or they would show a total that is too low. */
  protected readonly ready = computed(
    () =>
      (!!this.hotel.property() || !this.needsProperty()) &&
      !this.loading() &&
      (!this.eventId || !!this.hotel.recordsOf(this.eventId)),
  );

  constructor() {
    // The rest of the events are read only once the first screen has been painted.
    afterNextRender(() => afterPaint(() => this.connection.loadAll()));
  }

  scrollToTop(): void {
    void this.content().scrollToTop();
  }

  protected goBack(otherwise: string): void {
    void (this.outlet.canGoBack() ? this.outlet.pop() : this.navigation.navigateBack(otherwise));
  }
}
