import { Capacitor } from '@capacitor/core';
import {
  LocalNotifications,
  type LocalNotificationSchema,
  type PermissionStatus,
} from '@capacitor/local-notifications';
import type { DeviceNotification } from '../../rules/notices/notifications';
import type { Notifications, Permission } from './notifications';

/** `at` is by the device's own clock. */
type Scheduled = DeviceNotification & { at: number };

const SCHEDULED_KEY = 'banquet.scheduled';
/** iOS holds 64, those that are about to show included. */
const MOST_SCHEDULED = 58;

const permissionOf = ({ display }: PermissionStatus): Permission =>
  display === 'granted' || display === 'denied' ? display : 'unasked';

/** Ids are 32-bit numbers. */
const idOf = (tag: string) =>
  [...tag].reduce((hash, letter) => (Math.imul(hash, 31) + letter.charCodeAt(0)) >>> 0, 0) >>> 1;

const forPlugin = ({ tag, keys, title, body, path }: DeviceNotification): LocalNotificationSchema => ({
  id: idOf(tag),
  title,
  body,
  extra: { path, keys },
  // iOS is silent unless one is named, and both systems play their own for a name that is no file.
  sound: 'default',
  // An exact one would make Android open a settings page.
  isExactNotification: false,
});

const scheduled = () => JSON.parse(localStorage.getItem(SCHEDULED_KEY) ?? '[]') as Scheduled[];

export const nativeNotifications: Notifications = {
  permission: () => LocalNotifications.checkPermissions().then(permissionOf),
  ask: () => LocalNotifications.requestPermissions().then(permissionOf),

  async show(notifications) {
    await LocalNotifications.schedule({ notifications: notifications.map(forPlugin) });
  },

  // The plugin keeps a tap that launched the app until this listens.
  onTap(open) {
    void LocalNotifications.addListener('localNotificationActionPerformed', ({ notification }) => {
      const { path, keys } = notification.extra as { path: string; keys?: string[] };
      open(path, keys);
    });
  },

  async stop() {
    localStorage.removeItem(SCHEDULED_KEY);
    await Promise.all([LocalNotifications.cancelAll(), LocalNotifications.removeAllDeliveredNotifications()]);
  },
};

/**
 * The scheduled notices that the phone has told of by `now`. Android skips one whose time passed while it was off, and
 * keeps no record of that, so there only those count that are still showing.
 */
export async function keysToldBy(now: number): Promise<string[]> {
  const due = scheduled().filter(({ at }) => at <= now);
  if (due.length === 0 || Capacitor.getPlatform() !== 'android') return due.flatMap(({ keys }) => keys);
  const showing = (await LocalNotifications.getDeliveredNotifications()).notifications.map(({ id }) => id);
  return due.flatMap(({ tag, keys }) => (showing.includes(idOf(tag)) ? keys : []));
}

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
