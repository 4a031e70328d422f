import {
  LocalNotifications,
  type LocalNotificationSchema,
  type PermissionStatus,
} from '@capacitor/local-notifications';
import type { DeviceNotification } from '../../rules/notices/notifications';
import type { Notifications, Permission } from './notifications';

/** `at` is by the device's own clock. */
export type Scheduled = DeviceNotification & { at: number };

const SCHEDULED_KEY = 'banquet.scheduled';
/** iOS holds 64, those that are about to show included. */
const MOST_SCHEDULED = 58;

const permissionOf = ({ display }: PermissionStatus): Permission =>
  display === 'granted' || display === 'denied' ? display : 'unasked';

/** Ids are 32-bit numbers. */
const idOf = (tag: string) =>
  [...tag].reduce((hash, letter) => (Math.imul(hash, 31) + letter.charCodeAt(0)) >>> 0, 0) >>> 1;

// An exact one would make Android open a settings page.
const forPlugin = ({ tag, title, body, path }: DeviceNotification): LocalNotificationSchema => ({
  id: idOf(tag),
  title,
  body,
  extra: { path },
  isExactNotification: false,
});

const scheduled = () => JSON.parse(localStorage.getItem(SCHEDULED_KEY) ?? '[]') as Scheduled[];

export const nativeNotifications: Notifications = {
  permission: () => LocalNotifications.checkPermissions().then(permissionOf),
  ask: () => LocalNotifications.requestPermissions().then(permissionOf),

  async show(notifications) {
    await LocalNotifications.schedule({ notifications: notifications.map(forPlugin) });
  },

  async stop() {
    localStorage.removeItem(SCHEDULED_KEY);
    await Promise.all([LocalNotifications.cancelAll(), LocalNotifications.removeAllDeliveredNotifications()]);
  },
};

/** The notices that the phone has been left to tell of by `now`. */
export const keysDueBy = (now: number): string[] => scheduled().flatMap(({ at, keys }) => (at <= now ? keys : []));

/** Replaces what is scheduled after `now`. What is due is left alone: Android may not have shown it yet. */
export async function scheduleAhead(soonestFirst: Scheduled[], now: number): Promise<void> {
  const ahead = ({ at }: Scheduled) => at > now;
  const [was, wanted] = [scheduled().filter(ahead), soonestFirst.filter(ahead).slice(0, MOST_SCHEDULED)];
  if (was.length > 0) await LocalNotifications.cancel({ notifications: was.map(({ tag }) => ({ id: idOf(tag) })) });
  const notifications = wanted.map((one) => ({
    ...forPlugin(one),
    schedule: { at: new Date(one.at), allowWhileIdle: true },
  }));
  if (wanted.length > 0) await LocalNotifications.schedule({ notifications });
  localStorage.setItem(SCHEDULED_KEY, JSON.stringify(wanted));
}

/** The plugin keeps a tap that launched the app until this listens. */
export function onNotificationTap(open: (path: string) => void): void {
  void LocalNotifications.addListener('localNotificationActionPerformed', ({ notification }) =>
    open((notification.extra as { path: string }).path),
  );
}
