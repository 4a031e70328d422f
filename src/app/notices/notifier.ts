import { computed, effect, inject, Injectable, untracked } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import { comingReminders } from '../../rules/notices/coming-reminders';
import { KEYS_PER_REQUEST } from '../../rules/notices/notice';
import { notificationsFor } from '../../rules/notices/notifications';
import { sameValue } from '../../rules/records/records';
import { Clock } from '../data/clock';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { keysToldBy, scheduleAhead } from '../device/native-notifications';
import { notifications } from '../device/notifications';
import { inNativeShell } from '../device/shell';
import { NotificationSettings } from './notification-settings';
import { inBackground } from './in-background';
import { settledNotices } from './settled-notices';

/** Raises a notification on this device for each new notice, once. */
@Injectable({ providedIn: 'root' })
export class Notifier {
  private readonly hotel = inject(Hotel);
  private readonly clock = inject(Clock);
  private readonly connection = inject(Connection);
  private readonly settings = inject(NotificationSettings);
  private readonly inTurn = inBackground();

  private readonly ready = computed(() => this.settings.on() && !!this.hotel.events());

  constructor() {
    const notices = settledNotices();
    effect(() => {
      if (!this.ready()) return;
      notices();
      // What the server was pushing, or could not be asked about, is asked about again.
      this.clock.ticks();
      this.connection.offline();
      untracked(() => this.inTurn(() => this.raiseNews()));
    });
    const navigation = inject(NavController);
    notifications.onTap((path, keys = []) => {
      this.inTurn(async () => void (await this.connection.raised.take(keys)));
      void navigation.navigateForward(path);
    });
    if (inNativeShell()) this.scheduleReminders();
  }

  private async raiseNews(): Promise<void> {
    if (!this.ready()) return;
    const { raised, api } = this.connection;
    const now = this.clock.now().toISOString();
    const notices = this.hotel.notices().filter(({ notifiesAt = now }) => notifiesAt <= now);
    if (inNativeShell()) await raised.take(await keysToldBy(Date.now()));
    const news = (await raised.newsAmong(notices.map(({ key }) => key))).slice(0, KEYS_PER_REQUEST);
    if (news.length === 0) return;
    // The server knows what it has pushed, and pushes nothing that it has granted.
    const { granted, pushed } = this.settings.pushed() ? await api.claim(news) : { granted: news, pushed: [] };
    await raised.take(pushed);
    const taken = new Set(await raised.take(granted));
    const wanted = notices.filter(({ key, kind }) => taken.has(key) && !this.settings.muted().includes(kind));
    if (wanted.length > 0 && this.ready()) await notifications.show(notificationsFor(wanted, this.hotel.speaker()));
  }

  /** A phone build gets no push, so the phone itself is left to tell of what falls due while the app is closed. */
  private scheduleReminders(): void {
    const { hotel } = this;
    const plan = computed(
      () => {
        const [events, property] = [hotel.events(), hotel.property()];
        if (!this.ready() || !events || !property) return undefined;
        const [{ dismissed, me }, muted] = [hotel.view(), this.settings.muted()];
        const mine = events.filter(({ ownerId }) => ownerId === me.id);
        return comingReminders(mine, property, { today: hotel.today(), zone: hotel.zone() }).flatMap(
          ([instant, notices]) =>
            notificationsFor(
              notices.filter(({ key, kind }) => !dismissed.has(key) && !muted.includes(kind)),
              hotel.speaker(),
            ).map((notification) => ({ ...notification, at: Date.parse(instant) })),
        );
      },
      { equal: sameValue },
    );
    effect(() => {
      const wanted = plan();
      if (!wanted) return;
      this.inTurn(async () => {
        const now = Date.now();
        const deviceAhead = now - this.clock.now().getTime();
        await this.connection.raised.take(await keysToldBy(now));
        if (this.ready())
          await scheduleAhead(
            wanted.map((one) => ({ ...one, at: one.at + deviceAhead })),
            now,
          );
      });
    });
  }
}
