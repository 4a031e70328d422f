import { inject, Injector, provideAppInitializer } from '@angular/core';
import { NavigationEnd, PreloadAllModules, PreloadingStrategy, Router, RouterPreloader } from '@angular/router';
import { delay, filter, switchMap, take } from 'rxjs';

/** Long enough for the first screen to have been drawn. */
export const LAUNCH_MS = 800;

function preloadAfterLaunch(): void {
  const injector = inject(Injector);
  inject(Router)
    .events.pipe(
      filter((event) => event instanceof NavigationEnd),
      take(1),
      delay(LAUNCH_MS),
      switchMap(() => injector.get(RouterPreloader).preload()),
    )
    .subscribe();
}

/**
 * Loads the other screens, so that they open at once. One that fails is fetched again when it is opened.
 * The router's own `withPreloading` would walk every route before each screen's first frame.
 */
export const providePreloading = () => [
  { provide: PreloadingStrategy, useExisting: PreloadAllModules },
  provideAppInitializer(preloadAfterLaunch),
];
