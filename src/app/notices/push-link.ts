import { effect, inject, Injectable, signal, untracked } from '@angular/core';
import { SwPush } from '@angular/service-worker';
import type { PushRequest } from '../../rules/notices/notifications';
import { Refusal } from '../../rules/records/refusal';
import { Connection } from '../data/connection';
import { inNativeShell } from '../device/shell';
import { subscribeToPush } from '../device/web-notifications';
import { Language } from '../ui/language';
import { NotificationSettings } from './notification-settings';
import { oneAtATime } from './one-at-a-time';

/** Keeps the server's push subscription for this browser in step with its settings and language. */
@Injectable({ providedIn: 'root' })
export class PushLink {
  private readonly connection = inject(Connection);
  private readonly settings = inject(NotificationSettings);
  private readonly words = inject(Language);
  /** The browser gave no subscription. */
  readonly unavailable = signal(false);

  constructor() {
    if (inNativeShell()) return;
    inject(SwPush).messages.subscribe(() => this.connection.syncNow());
    const inTurn = oneAtATime();
    effect(() => {
      const { settings, connection } = this;
      if (!settings.permission() || connection.ended() || connection.trouble()) return;
      const [on, muted, { language, locale }] = [settings.on(), settings.muted(), this.words.speaker()];
      untracked(() => inTurn(() => (on ? this.subscribe({ muted, language, locale }) : this.unsubscribe())));
    });
  }

  private async subscribe(choices: Omit<PushRequest, 'endpoint' | 'keys'>): Promise<void> {
    const { api } = this.connection;
    const subscription = await subscribeToPush(await api.pushKey()).catch(() => undefined);
    this.unavailable.set(!subscription);
    if (!subscription || !this.settings.on()) return;
    // Set first: if only the reply is lost, the server pushes all the same.
    this.settings.change({ pushed: true });
    await api
      .subscribe({ endpoint: subscription.endpoint, keys: subscription.keys, ...choices })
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
