import { effect, inject, Injectable, signal, untracked } from '@angular/core';
import { SwPush } from '@angular/service-worker';
import { Refusal } from '../../rules/records/refusal';
import { Clock } from '../data/clock';
import { Connection } from '../data/connection';
import { Language } from '../data/language';
import { inNativeShell } from '../device/shell';
import { subscribeToPush } from '../device/web-notifications';
import { NotificationSettings } from './notification-settings';
import { inBackground } from './in-background';

/** Keeps the server's push subscription for this browser in step with its settings and language. */
@Injectable({ providedIn: 'root' })
export class PushLink {
  private readonly connection = inject(Connection);
  private readonly settings = inject(NotificationSettings);
  private readonly words = inject(Language);
  private readonly inTurn = inBackground();
  /** The browser gave no subscription. */
  readonly unavailable = signal(false);
  /** The push service did not take the server's last push. */
  readonly failing = signal(false);

  constructor() {
    if (inNativeShell()) return;
    const { settings, connection } = this;
    const worker = inject(SwPush);
    const clock = inject(Clock);
    worker.messages.subscribe(() => connection.syncNow());
    worker.pushSubscriptionChanges.subscribe(() => this.inTurn(() => this.subscribe()));
    effect(() => {
      if (!settings.permission() || connection.ended() || connection.trouble()) return;
      const on = settings.on();
      this.choices();
      untracked(() => this.inTurn(() => (on ? this.subscribe() : this.unsubscribe())));
    });
    effect(() => {
      clock.ticks();
      untracked(() => this.check());
    });
  }

  /** Asks the server what has become of its pushes. */
  check(): void {
    this.inTurn(async () => {
      const { settings, connection } = this;
      if (!settings.on() || !settings.pushed() || connection.trouble()) return;
      const { subscribed, failing } = await connection.api.pushStatus();
      this.failing.set(failing);
      if (!subscribed) await this.subscribe();
    });
  }

  private choices() {
    const { language, locale } = this.words.speaker();
    return { muted: this.settings.muted(), language, locale };
  }

  /** One tab at a time, or one could give up the address that another has just sent. */
  private async subscribe(): Promise<void> {
    await navigator.locks.request('banquet.push', () => this.sendAddress());
  }

  private async sendAddress(): Promise<void> {
    if (!this.settings.on()) return;
    const { api } = this.connection;
    const { subscribed, failing } = await api.pushStatus();
    this.failing.set(failing);
    // The server drops an address that the push service calls gone, yet the browser may go on offering it.
    const afresh = this.settings.pushed() && !subscribed;
    const subscription = await subscribeToPush(await api.pushKey(), { afresh }).catch(() => undefined);
    this.unavailable.set(!subscription);
    if (!subscription || !this.settings.on()) return;
    // Set first: if only the reply is lost, the server pushes all the same.
    this.settings.change({ pushed: true });
    await api
      .subscribe({ endpoint: subscription.endpoint, keys: subscription.keys, ...this.choices() })
      .catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        this.unavailable.set(true);
        return this.unsubscribe();
      });
  }

  private async unsubscribe(): Promise<void> {
    if (!this.settings.pushed()) return;
    await this.connection.api.unsubscribe();
    this.settings.change({ pushed: false });
  }
}
