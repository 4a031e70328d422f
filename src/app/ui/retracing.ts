import { Location } from '@angular/common';
import { inject, Injectable } from '@angular/core';
import {
  type Navigation,
  NavigationCancel,
  NavigationEnd,
  NavigationError,
  NavigationSkipped,
  Router,
  RoutesRecognized,
  UrlSerializer,
} from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';
import { Platform } from '@ionic/angular/platform';
import { filter, firstValueFrom, map } from 'rxjs';
import { sameValue } from '../../rules/records/records';

const LONGEST_TRAIL = 30;
const OUTCOMES = [NavigationEnd, NavigationCancel, NavigationError, NavigationSkipped];

const extended = (trail: string[], url: string): string[] => [...trail, url].slice(-LONGEST_TRAIL);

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
    let next = this.trail;
    this.routing.events.subscribe((event) => {
      const navigation = this.routing.currentNavigation();
      if (event instanceof RoutesRecognized && navigation) {
        next = this.trailTo(event.urlAfterRedirects, navigation);
        // The router stores this with the entry. Writing to the history a second time would restyle the page.
        navigation.extras.state = { trail: next };
        // The browser's Forward comes as a replacement, for which Ionic would forget the screen beneath.
        if (navigation.trigger === 'popstate' && sameValue(next, extended(this.trail, event.urlAfterRedirects)))
          navigation.extras.replaceUrl = false;
      } else if (event instanceof NavigationEnd) this.trail = next;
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

  private trailTo(url: string, { trigger, extras }: Navigation): string[] {
    const earlier = trigger === 'popstate' ? this.storedTrail() : this.trail;
    const replaced = trigger === 'popstate' || extras.replaceUrl || earlier.at(-1) === url;
    return extended(replaced ? earlier.slice(0, -1) : earlier, url);
  }

  private storedTrail(): string[] {
    return (this.history.getState() as { trail?: string[] } | null)?.trail ?? [];
  }
}
