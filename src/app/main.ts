import { provideBrowserGlobalErrorListeners } from '@angular/core';
import { NgControl } from '@angular/forms';
import { bootstrapApplication, REMOVE_STYLES_ON_COMPONENT_DESTROY } from '@angular/platform-browser';
import { provideRouter, RouteReuseStrategy, withRouterConfig } from '@angular/router';
import { provideServiceWorker } from '@angular/service-worker';
import { IonicRouteStrategy } from '@ionic/angular/ionic-route-strategy';
import { NavController } from '@ionic/angular/nav-controller';
import { provideIonicAngular } from '@ionic/angular/provide';
import { provideHttpTransport } from './data/http-transport';
import { provideLanguage } from './data/language';
import { inNativeShell } from './device/shell';
import { providePreloading } from './preload';
import { Root } from './root';
import { ROUTES } from './routes';
import { Retracing } from './ui/retracing';

new Worker(new URL('./locale-data.worker', import.meta.url), { type: 'module' });

void bootstrapApplication(Root, {
  providers: [
    provideBrowserGlobalErrorListeners(),
    provideIonicAngular({
      animated: !matchMedia('(prefers-reduced-motion: reduce)').matches,
      backButtonText: '',
      rippleEffect: false,
    }),
    // Taking a style sheet away makes the browser restyle the whole page.
    { provide: REMOVE_STYLES_ON_COMPONENT_DESTROY, useValue: false },
    // Ionic's segments and search bar look for a form control, and finding none would cost each an exception.
    { provide: NgControl, useValue: null },
    { provide: RouteReuseStrategy, useClass: IonicRouteStrategy },
    { provide: NavController, useClass: Retracing },
    // 'computed' keeps the browser's history intact when someone chooses to stay on a changed form.
    provideRouter(ROUTES, withRouterConfig({ canceledNavigationResolution: 'computed' })),
    providePreloading(),
    provideHttpTransport(),
    provideLanguage(),
    provideServiceWorker('ngsw-worker.js', {
      enabled: !inNativeShell(),
      registrationStrategy: 'registerWithDelay:1000',
    }),
  ],
});
