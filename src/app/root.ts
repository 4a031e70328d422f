import { ChangeDetectionStrategy, Component, inject, Injector, viewChild } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { ActivationEnd, NavigationEnd, NavigationSkipped, Router } from '@angular/router';
import { Config } from '@ionic/angular/config';
import { IonApp } from '@ionic/angular/ion-app';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { NavController } from '@ionic/angular/nav-controller';
import { Platform } from '@ionic/angular/platform';
import { defer, delay, filter, retry, switchMap, take } from 'rxjs';
import { Session } from './data/session';
import { inNativeShell } from './device/shell';
import { LAUNCH_MS } from './preload';
import { dropDoubleTaps } from './ui/double-taps';
import { keepFocusOnScreen } from './ui/screen-focus';
import { markLeavingScreens } from './ui/sliding-taps';

const RETRY_MS = 5000;

@Component({
  selector: 'app-root',
  imports: [IonApp, IonRouterOutlet],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <ion-app><ion-router-outlet [animated]="swipes" /></ion-app>
  `,
})
export class Root {
  private readonly outlet = viewChild.required(IonRouterOutlet);
  /** Screens slide only on iOS, where a swipe back needs it. Elsewhere they are simply there. */
  protected readonly swipes = inject(Config).get('mode') === 'ios';

  constructor() {
    dropDoubleTaps();
    keepFocusOnScreen();
    if (this.swipes) markLeavingScreens();
    this.watchNoticesAfterLaunch();
    const platform = inject(Platform);
    if (inNativeShell()) {
      void import('./device/native-chrome').then(({ setUpNativeChrome }) =>
        setUpNativeChrome(platform, () => this.outlet().canGoBack()),
      );
      void import('./device/share').then(({ deleteSharedFiles }) => deleteSharedFiles());
    }
    const navigation = inject(NavController);
    inject(Router)
      .events.pipe(takeUntilDestroyed())
      .subscribe((event) => {
        // A tap on the current tab goes nowhere but leaves Ionic set to clear its stack, which would break the next Back.
        if (event instanceof NavigationSkipped) navigation.consumeTransition();
        // A swipe slides the page away before a guard can ask about unsaved input, so forms have none.
        if (event instanceof ActivationEnd && !event.snapshot.firstChild) {
          this.outlet().swipeGesture = this.swipes && !event.snapshot.routeConfig?.canDeactivate;
        }
      });
  }

  private watchNoticesAfterLaunch(): void {
    const [session, injector] = [inject(Session), inject(Injector)];
    inject(Router)
      .events.pipe(
        filter((event) => event instanceof NavigationEnd && !!session.current),
        take(1),
        // A phone build may have been launched by a tap on a notification, whose subject is then to open at once.
        delay(inNativeShell() ? 0 : LAUNCH_MS),
        switchMap(() => defer(() => import('./notices/notice-watch')).pipe(retry({ delay: RETRY_MS }))),
      )
      .subscribe(({ NoticeWatch }) => injector.get(NoticeWatch));
  }
}
