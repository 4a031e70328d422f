import { Directive, inject, input } from '@angular/core';
import { Router } from '@angular/router';

/** A link to a whole path. `routerLink` builds and writes out a tree for each, and again at every navigation. */
@Directive({
  selector: 'a[appRowLink]',
  host: { '[attr.href]': 'appRowLink()', '(click)': 'follow($event)' },
})
export class RowLink {
  readonly appRowLink = input.required<string>();

  private readonly router = inject(Router);

  protected follow(click: MouseEvent): void {
    // These ask the browser for a new tab or window.
    if (click.button !== 0 || click.ctrlKey || click.metaKey || click.shiftKey || click.altKey) return;
    click.preventDefault();
    void this.router.navigateByUrl(this.appRowLink());
  }
}
