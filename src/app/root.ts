import { ChangeDetectionStrategy, Component, inject, viewChild } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { ActivationEnd, Router } from '@angular/router';
import { Config } from '@ionic/angular/config';
import { IonApp } from '@ionic/angular/ion-app';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { Platform } from '@ionic/angular/platform';
import { filter } from 'rxjs';
import { inNativeShell } from './device/shell';

@Component({
  selector: 'app-root',
  imports: [IonApp, IonRouterOutlet],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `<ion-app><ion-router-outlet /></ion-app>`,
})
export class Root {
  private readonly outlet = viewChild.required(IonRouterOutlet);

  constructor() {
    const platform = inject(Platform);
    if (inNativeShell()) {
      void import('./device/native-chrome').then(({ setUpNativeChrome }) =>
        setUpNativeChrome(platform, () => this.outlet().canGoBack()),
      );
    }
    // A swipe slides the page away before a guard can ask about unsaved input, so forms have none.
    const swipes = inject(Config).get('mode') === 'ios';
    inject(Router)
      .events.pipe(
        filter((event) => event instanceof ActivationEnd),
        filter(({ snapshot }) => !snapshot.firstChild),
        takeUntilDestroyed(),
      )
      .subscribe(({ snapshot }) => (this.outlet().swipeGesture = swipes && !snapshot.routeConfig?.canDeactivate));
  }
}
