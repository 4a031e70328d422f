import { Location } from '@angular/common';
import { inject, Injectable } from '@angular/core';
import {
  NavigationCancel,
  NavigationEnd,
  NavigationError,
  NavigationSkipped,
  Router,
  UrlSerializer,
} from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';
import { Platform } from '@ionic/angular/platform';
import { filter, firstValueFrom, map } from 'rxjs';

const LONGEST_TRAIL = 30;
const OUTCOMES = [NavigationEnd, NavigationCancel, NavigationError, NavigationSkipped];

/**
 * Ionic goes back by adding to the browser's history, whose own Back would then reopen the screen that was closed.
 * This goes back through that history instead: for the arrow, a swipe, Android's button and a saved form alike.
 */
@Injectable()
export class Retracing extends NavController {
  private readonly history = inject(Location);
  private readonly routing = inject(Router);
  /** The addresses of the history's entries up to the present one. Each entry keeps its own, which outlasts a reload. */
  private trail = this.storedTrail();

  constructor() {
    super(inject(Platform), inject(Location), inject(UrlSerializer), inject(Router));
    this.routing.events.pipe(filter((event) => event instanceof NavigationEnd)).subscribe(({ urlAfterRedirects }) => {
      const { trigger, extras } = this.routing.currentNavigation() ?? {};
      const earlier = trigger === 'popstate' ? this.storedTrail() : this.trail;
      const replaced = trigger === 'popstate' || extras?.replaceUrl || earlier.at(-1) === urlAfterRedirects;
      this.trail = [...(replaced ? earlier.slice(0, -1) : earlier), urlAfterRedirects].slice(-LONGEST_TRAIL);
      this.history.replaceState(urlAfterRedirects, '', { ...(this.history.getState() as object), trail: this.trail });
    });
  }

  override navigateBack(...[url, options]: Parameters<NavController['navigateBack']>): Promise<boolean> {
    const entry = this.trail.slice(0, -1).lastIndexOf(url.toString());
    if (entry < 0) return super.navigateBack(url, { ...options, replaceUrl: true });
    this.setDirection('back');
    this.history.historyGo(entry + 1 - this.trail.length);
    return firstValueFrom(
      this.routing.events.pipe(
        filter((event) => OUTCOMES.some((outcome) => event instanceof outcome)),
        map((event) => event instanceof NavigationEnd),
      ),
    );
  }

  private storedTrail(): string[] {
    return (this.history.getState() as { trail?: string[] } | null)?.trail ?? [];
  }
}
