import { computed, inject, Injectable, signal } from '@angular/core';
import type { NoticeKind } from '../../rules/notices/notice';
import { sameValue } from '../../rules/records/records';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { notifications, type Permission } from '../device/notifications';

interface Settings {
  on: boolean;
  muted: NoticeKind[];
  /** The server may hold a push subscription of this device's. */
  pushed: boolean;
  bannerDismissed: boolean;
}

const AT_FIRST: Settings = { on: false, muted: [], pushed: false, bannerDismissed: false };

/** What this user has chosen on this device, and what the device allows. */
@Injectable({ providedIn: 'root' })
export class NotificationSettings {
  private readonly connection = inject(Connection);
  private readonly storageKey = `banquet.notifications ${inject(Hotel).me().id}`;
  private readonly settings = signal(this.stored());

  /** Undefined until the device has said. */
  readonly permission = signal<Permission | undefined>(undefined);
  readonly on = computed(() => this.settings().on && this.permission() === 'granted' && !this.connection.ended());
  readonly muted = computed(() => this.settings().muted, { equal: sameValue });
  readonly pushed = computed(() => this.settings().pushed);
  readonly suggestsEnabling = computed(() => this.permission() === 'denied' && !this.settings().bannerDismissed);

  constructor() {
    const check = () => void notifications.permission().then((permission) => this.permission.set(permission));
    check();
    // Permission is changed outside the app.
    document.addEventListener('visibilitychange', check);
    addEventListener('focus', check);
    addEventListener('storage', ({ key }) => {
      if (key !== this.storageKey) return;
      this.settings.set(this.stored());
      check();
    });
  }

  /** Call it straight from a tap. */
  async turnOn(): Promise<void> {
    const permission = await notifications.ask();
    if (permission === 'granted') await this.connection.raised.beginAgain();
    this.permission.set(permission);
    this.change({ on: permission === 'granted', bannerDismissed: false });
  }

  async turnOff(): Promise<void> {
    this.change({ on: false });
    await notifications.stop();
  }

  setKind(kind: NoticeKind, wanted: boolean): void {
    this.change({ muted: [...this.muted().filter((other) => other !== kind), ...(wanted ? [] : [kind])] });
  }

  change(changes: Partial<Settings>): void {
    this.settings.set({ ...this.stored(), ...changes });
    localStorage.setItem(this.storageKey, JSON.stringify(this.settings()));
  }

  private stored(): Settings {
    return { ...AT_FIRST, ...(JSON.parse(localStorage.getItem(this.storageKey) ?? '{}') as Partial<Settings>) };
  }
}
