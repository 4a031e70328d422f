import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { kindsFor, REMINDER_KINDS } from '../../rules/notices/notice';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { inNativeShell } from '../device/shell';
import { NotificationSettings } from '../notices/notification-settings';
import { PushLink } from '../notices/push-link';
import { Attempt } from '../ui/attempt';

@Component({
  selector: 'app-notification-switches',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="heading">
      <h2>{{ words.t('notices.settings.heading') }}</h2>
    </div>
    @if (settings.permission() !== 'unsupported') {
      <label class="row">
        <span class="grow">{{ words.t('notices.settings.on') }}</span>
        <input #box type="checkbox" aria-describedby="notifying" [checked]="settings.on()" (change)="turn(box)" />
      </label>
    }
    <p id="notifying" aria-live="polite" [class]="warns() ? 'message caution' : 'muted'">
      {{ words.t(about()) }}
    </p>
    @if (attempt.problem(); as problem) {
      <p class="message danger" role="alert">{{ words.say(problem) }}</p>
    }
    @if (settings.on()) {
      <div role="group" aria-labelledby="notified-kinds">
        <p id="notified-kinds" class="muted">{{ words.t('notices.settings.about') }}</p>
        @for (row of kinds(); track row.kind) {
          <label class="row">
            <span class="grow">{{ words.t(row.label) }}</span>
            <input
              #kindBox
              type="checkbox"
              [checked]="row.wanted"
              (change)="settings.setKind(row.kind, kindBox.checked)"
            />
          </label>
        }
      </div>
    }
  `,
  styles: `
    :host {
      display: block;
      margin-top: 1.25rem;
    }
    p {
      margin-top: 0.5rem;
    }
    #notified-kinds {
      margin-top: 1rem;
      font-weight: 600;
    }
    label:active {
      background: var(--pressed);
    }
  `,
})
export class NotificationSwitches {
  protected readonly words = inject(Language);
  protected readonly settings = inject(NotificationSettings);
  private readonly push = inject(PushLink);
  private readonly hotel = inject(Hotel);
  protected readonly attempt = new Attempt();

  protected readonly kinds = computed(() =>
    kindsFor(this.hotel.me().role).map((kind) => ({
      kind,
      label: `notices.kind.${kind}` as const,
      wanted: !this.settings.muted().includes(kind),
    })),
  );

  protected readonly state = computed(() => {
    const permission = this.settings.permission();
    if (permission === 'denied' || permission === 'unsupported') return permission;
    if (!this.settings.on()) return 'off';
    if (inNativeShell())
      return this.kinds().some(({ kind, wanted }) => wanted && REMINDER_KINDS.includes(kind))
        ? 'nativeWithReminders'
        : 'whileOpen';
    if (this.push.unavailable()) return 'openOnly';
    if (!this.settings.pushed()) return 'whileOpen';
    return this.push.failing() ? 'failing' : 'pushed';
  });
  protected readonly warns = computed(() => ['denied', 'failing'].includes(this.state()));
  protected readonly about = computed(() => `notices.settings.${this.state()}` as const);

  constructor() {
    this.push.check();
  }

  protected async turn(box: HTMLInputElement): Promise<void> {
    await this.attempt.run(() => (box.checked ? this.settings.turnOn() : this.settings.turnOff()));
    box.checked = this.settings.on();
  }
}
