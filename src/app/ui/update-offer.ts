import { ChangeDetectionStrategy, Component, inject, output } from '@angular/core';
import { NewVersion } from '../data/new-version';
import { inNativeShell } from '../device/shell';

@Component({
  selector: 'app-update-offer',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (version.needed() || version.ready()) {
      <p class="message" [class.caution]="version.needed()">
        @if (!version.needed()) {
          A new version of the app is ready.
        } @else if (fromStore) {
          This app is out of date. Update it to send your changes, which are kept until then.
        } @else {
          This app is out of date, and reloads before it sends anything more. Your work is kept.
        }
        @if (version.ready()) {
          <button class="action" type="button" (click)="reload.emit()">Reload</button>
        }
      </p>
    }
  `,
  styles: `
    :host:not(:has(*)) {
      display: none;
    }
  `,
})
export class UpdateOffer {
  readonly reload = output();

  protected readonly version = inject(NewVersion);
  protected readonly fromStore = inNativeShell();
}
