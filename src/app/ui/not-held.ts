import { ChangeDetectionStrategy, Component, input } from '@angular/core';

@Component({
  selector: 'app-not-held',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'empty' },
  template: `
    <h2>This {{ noun() }} is not on this device</h2>
    <p>It may not have synced yet, or the server may have refused it.</p>
  `,
})
export class NotHeld {
  readonly noun = input.required<string>();
}
