import { forServiceWorker, type PushRequest } from '../../rules/notices/notifications';
import type { Notifications, Permission } from './notifications';

/** Not so over plain http, or in Safari on an iPhone until the app is on the Home Screen. */
const supported = () => 'Notification' in window && 'serviceWorker' in navigator;

const permissionOf = (state: NotificationPermission): Permission => (state === 'default' ? 'unasked' : state);

export const webNotifications: Notifications = {
  permission: () => Promise.resolve(supported() ? permissionOf(Notification.permission) : 'unsupported'),
  ask: () => Notification.requestPermission().then(permissionOf),

  async show(notifications) {
    const worker = await navigator.serviceWorker.ready;
    for (const { title, ...options } of notifications.map(forServiceWorker))
      await worker.showNotification(title, options);
  },

  async stop() {
    const worker = supported() ? await navigator.serviceWorker.getRegistration() : undefined;
    if (!worker) return;
    for (const notification of await worker.getNotifications()) notification.close();
    if ('PushManager' in window) await (await worker.pushManager.getSubscription())?.unsubscribe();
  },
};

/** Rejects if the browser has no push service, or cannot reach it. */
export async function subscribeToPush(applicationServerKey: string): Promise<Pick<PushRequest, 'endpoint' | 'keys'>> {
  const { pushManager } = await navigator.serviceWorker.ready;
  const subscribe = () => pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
  const subscription = await subscribe().catch(async (error: unknown) => {
    // The browser holds a subscription for another key: the server's is new.
    if (!(error instanceof DOMException && error.name === 'InvalidStateError')) throw error;
    await (await pushManager.getSubscription())?.unsubscribe();
    return subscribe();
  });
  return subscription.toJSON() as Pick<PushRequest, 'endpoint' | 'keys'>;
}
