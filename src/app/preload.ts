import { Injectable } from '@angular/core';
import type { PreloadingStrategy, Route } from '@angular/router';
import { catchError, EMPTY, type Observable, shareReplay, switchMap, timer } from 'rxjs';

/** Loads the other screens once the first has been drawn, so that they open at once without slowing launch. */
@Injectable({ providedIn: 'root' })
export class PreloadAfterLaunch implements PreloadingStrategy {
  private readonly launched = timer(800).pipe(shareReplay());

  preload(_route: Route, load: () => Observable<unknown>): Observable<unknown> {
    // A screen that fails to preload is fetched again when it is opened.
    return this.launched.pipe(
      switchMap(load),
      catchError(() => EMPTY),
    );
  }
}
